import { useTranslation } from 'react-i18next';
import type { PricedShift } from '@shiftworth/pay';
import { PayLines } from '../../components/PayLines';
import { SalaryNote } from '../../components/SalaryNote';
import { ShiftHours } from '../../components/ShiftHours';
import { Card, Section } from '../../ui';

export function PaySection({ priced }: { priced: PricedShift }) {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.pay')}>
      <Card>
        <ShiftHours hours={priced} />
        <PayLines lines={priced.lines} total={priced.pay} />
        <SalaryNote shifts={[priced]} />
      </Card>
    </Section>
  );
}
