import { useTranslation } from 'react-i18next';
import type { Payslip } from '@shiftworth/reports';
import { AmountRow } from '../../components/AmountRow';
import { PayLines } from '../../components/PayLines';
import { Card, Section, Text } from '../../ui';

export function LinesSection({ payslip }: { payslip: Payslip }) {
  const { t } = useTranslation();
  const { lines, totals } = payslip;
  return (
    <Section title={t('payslip.lines')}>
      <Card>
        {lines.length > 0 ? (
          <PayLines lines={lines} total={totals.pay} />
        ) : (
          <Text color="muted">{t('payslip.noShifts')}</Text>
        )}
        <AmountRow total name={t('payslip.gross')} amount={totals.pay} />
      </Card>
    </Section>
  );
}
