import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE, type Totals } from '@shiftworth/pay';
import {
  forecastMonth,
  forecastRange,
  type Forecast,
} from '@shiftworth/reports';
import { AmountRow } from '../../components/AmountRow';
import { HeroAmount } from '../../components/HeroAmount';
import { Loaded } from '../../components/Loaded';
import { Readings } from '../../components/Readings';
import { useNow } from '../../hooks/useNow';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { openShiftSlot } from '../../store/slots';
import { Banner, Card, Text } from '../../ui';
import { CardHeading } from './CardHeading';
import { SimulatorButton } from './SimulatorButton';
import type { StatsCardProps } from './statsCardProps';

export function ForecastCard({ jobs, today, onRetry }: StatsCardProps) {
  const { t } = useTranslation();
  const month = useFormat().month(today);
  const now = useNow(MINUTE);
  const openShift = useSlot(openShiftSlot);
  const { data: finished, error } = useShiftsToPrice(forecastRange(today));
  const data = useMemo(
    () => finished && forecastMonth(jobs, { finished, openShift, today, now }),
    [jobs, finished, openShift, today, now],
  );
  return (
    <Card>
      <CardHeading title={t('stats.forecast.title')} />
      <Loaded data={data} error={error} onRetry={onRetry}>
        {forecast => (
          <>
            <HeroAmount
              label={t(`stats.forecast.${forecast.basis ? 'total' : 'soFar'}`, {
                month,
              })}
              amount={forecast.total.pay}
            />
            {forecast.basis && <Breakdown {...forecast} />}
            <Basis {...forecast} />
          </>
        )}
      </Loaded>
      <SimulatorButton />
    </Card>
  );
}

function Breakdown({ total, salary, earned, expected }: Forecast) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasSalary = salary > 0;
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
        <AmountRow name={t('stats.forecast.salary')} amount={salary} />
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
    </>
  );
}

function Basis({ basis, jobsWithoutPattern }: Forecast) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!basis) {
    const reason = jobsWithoutPattern.length > 0 ? 'tooLittle' : 'archived';
    return <Banner tone="info" message={t(`stats.forecast.${reason}`)} />;
  }
  return (
    <>
      <Text variant="caption" color="muted">
        {t('stats.forecast.basis', {
          shifts: t('shift.count', { count: basis.shifts }),
          date: format.dayAndMonth(basis.since),
        })}
      </Text>
      {jobsWithoutPattern.map(({ id, name }) => (
        <Text key={id} variant="caption" color="muted">
          {t('stats.forecast.jobLeftOut', { name })}
        </Text>
      ))}
    </>
  );
}
