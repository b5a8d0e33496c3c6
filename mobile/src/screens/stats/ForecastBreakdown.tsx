import { useTranslation } from 'react-i18next';
import type { Totals } from '@shiftworth/pay';
import { roundingDifference, type Forecast } from '@shiftworth/reports';
import { AmountRow } from '../../components/AmountRow';
import { Readings } from '../../components/Readings';
import { useFormat } from '../../providers/FormatProvider';

export function ForecastBreakdown({
  total,
  salary,
  earned,
  expected,
}: Forecast) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasSalary = salary > 0;
  const rounding = roundingDifference(
    total.pay,
    [salary, earned.pay, expected.pay],
    format.currencyDigits,
  );
  const workIn = ({ shifts, workedMin }: Totals) =>
    t('stats.forecast.work', {
      shifts: t('shift.count', { count: shifts }),
      time: format.duration(workedMin),
    });
  return (
    <>
      <Readings
        readings={[
          { label: t('stats.hours'), figure: format.duration(total.workedMin) },
          { label: t('shift.overtime'), figure: format.duration(total.otMin) },
        ]}
      />
      {hasSalary && (
        <AmountRow
          name={t('stats.forecast.salary')}
          detail={t('stats.forecast.salaryDetail')}
          amount={salary}
        />
      )}
      <AmountRow
        name={t(`stats.forecast.${hasSalary ? 'earnedOnTop' : 'earned'}`)}
        detail={workIn(earned)}
        amount={earned.pay}
      />
      <AmountRow
        name={t(`stats.forecast.${hasSalary ? 'expectedOnTop' : 'expected'}`)}
        detail={workIn(expected)}
        amount={expected.pay}
      />
      {rounding !== 0 && (
        <AmountRow name={t('pay.rounding')} amount={rounding} />
      )}
    </>
  );
}
