import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import type { Payslip } from '@shiftworth/reports';
import { HeroAmount } from '../../components/HeroAmount';
import { Readings } from '../../components/Readings';
import { useToday } from '../../hooks/useNow';
import { useFormat } from '../../providers/FormatProvider';
import { Card, Column, Hint, Text } from '../../ui';

export function SummaryCard({ job, payslip }: { job: Job; payslip: Payslip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { period, payday, totals } = payslip;
  const isOver = period.to < useToday();
  const hours = [
    { label: t('shift.worked'), minutes: totals.workedMin },
    { label: t('shift.overtime'), minutes: totals.otMin },
    { label: t('shift.types.leave'), minutes: totals.leaveMin },
    { label: t('shift.types.sick'), minutes: totals.sickMin },
  ]
    .filter(({ minutes }) => minutes > 0)
    .map(({ label, minutes }) => ({ label, figure: format.duration(minutes) }));
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="heading" centered>
          {format.range(period)}
        </Text>
        <Hint centered>{job.name}</Hint>
        {payday !== null && (
          <Hint centered>
            {t('payslip.payday', { date: format.day(payday) })}
          </Hint>
        )}
      </Column>
      <HeroAmount
        label={t(isOver ? 'payslip.expected' : 'payslip.expectedSoFar')}
        amount={totals.pay}
      />
      {hours.length > 0 && <Readings readings={hours} />}
    </Card>
  );
}
