import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import { DateRangeFields } from '../../components/DateRangeFields';
import { useFormat } from '../../providers/FormatProvider';
import { Stepper } from '../../ui';
import type { Selection } from './useSelection';

/** A pay period is stepped through. Any other range has its two dates. */
export function RangeFields({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { range, setRange, payPeriodJob, choosePayPeriod } = selection;
  if (!payPeriodJob) {
    return <DateRangeFields value={range} onChange={setRange} />;
  }
  return (
    <Stepper
      title={format.range(range)}
      previous={{
        label: t('history.period.payPeriod.previous'),
        onPress: () => choosePayPeriod(payPeriodJob, addDays(range.from, -1)),
      }}
      next={{
        label: t('history.period.payPeriod.next'),
        onPress: () => choosePayPeriod(payPeriodJob, addDays(range.to, 1)),
      }}
    />
  );
}
