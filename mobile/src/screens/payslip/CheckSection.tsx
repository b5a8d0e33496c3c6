import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import type { Payslip } from '@shiftworth/reports';
import { Section } from '../../ui';
import { CheckForm } from './CheckForm';
import { VerdictCard } from './VerdictCard';

export function CheckSection({ job, payslip }: { job: Job; payslip: Payslip }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { period, totals, verdict } = payslip;
  return (
    <Section title={t('payslip.form.title')}>
      {verdict && !editing ? (
        <VerdictCard
          verdict={verdict}
          expected={totals.pay}
          onEdit={() => setEditing(true)}
        />
      ) : (
        <CheckForm
          key={verdict ? 'saved' : 'new'}
          jobId={job.id}
          period={period}
          saved={verdict?.check}
          onDone={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
