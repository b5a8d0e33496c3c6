import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE, periodOf, pricingRange } from '@shiftworth/pay';
import {
  forecastMonth,
  forecastRange,
  type Forecast,
} from '@shiftworth/reports';
import { HeroAmount } from '../../components/HeroAmount';
import { Loaded } from '../../components/Loaded';
import { useNow } from '../../hooks/useNow';
import { usePlannedShifts } from '../../hooks/usePlannedShifts';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { openShiftSlot } from '../../store/slots';
import { Banner, Card, Hint } from '../../ui';
import { CardHeading } from './CardHeading';
import { ForecastBreakdown } from './ForecastBreakdown';
import { SimulatorButton } from './SimulatorButton';
import type { StatsCardProps } from './statsCardProps';

export function ForecastCard({ jobs, today, onRetry }: StatsCardProps) {
  const { t } = useTranslation();
  const month = useFormat().month(today);
  const now = useNow(MINUTE);
  const openShift = useSlot(openShiftSlot);
  const { data: finished, error } = useShiftsToPrice(forecastRange(today));
  const plans = usePlannedShifts(
    pricingRange(jobs, periodOf('month', today, 0)),
  );
  const planned = plans.data;
  const data = useMemo(
    () =>
      finished &&
      planned &&
      forecastMonth(jobs, { finished, planned, openShift, today, now }),
    [jobs, finished, planned, openShift, today, now],
  );
  return (
    <Card>
      <CardHeading title={t('stats.forecast.title')} />
      <Loaded data={data} error={error ?? plans.error} onRetry={onRetry}>
        {forecast => (
          <>
            <HeroAmount
              label={t(
                `stats.forecast.${looksAhead(forecast) ? 'total' : 'soFar'}`,
                { month },
              )}
              amount={forecast.total.pay}
            />
            {looksAhead(forecast) && <ForecastBreakdown {...forecast} />}
            <Basis {...forecast} />
          </>
        )}
      </Loaded>
      <SimulatorButton />
    </Card>
  );
}

function looksAhead({ basis, plannedCount }: Forecast): boolean {
  return basis !== null || plannedCount > 0;
}

function Basis({ basis, plannedCount, jobsWithoutPattern }: Forecast) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!basis && plannedCount === 0) {
    const reason = jobsWithoutPattern.length > 0 ? 'tooLittle' : 'archived';
    return <Banner tone="info" message={t(`stats.forecast.${reason}`)} />;
  }
  return (
    <>
      {plannedCount > 0 && (
        <Hint>{t('stats.forecast.planned', { count: plannedCount })}</Hint>
      )}
      {basis && (
        <Hint>
          {t(
            plannedCount > 0
              ? 'stats.forecast.basisBesidePlan'
              : 'stats.forecast.basis',
            {
              shifts: t('shift.count', { count: basis.shifts }),
              date: format.dayAndMonth(basis.since),
            },
          )}
        </Hint>
      )}
      {jobsWithoutPattern.map(({ id, name }) => (
        <Hint key={id}>{t('stats.forecast.jobLeftOut', { name })}</Hint>
      ))}
    </>
  );
}
