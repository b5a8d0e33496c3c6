import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { localDateOf, MINUTE, SECOND } from '@shiftworth/pay';
import { inForce, type Job, type Shift } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { HeroAmount } from '../../components/HeroAmount';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { Card, FigureTile, Loading, SideBySide } from '../../ui';
import { ClockStatus } from './ClockStatus';
import { RunningFigures } from './RunningFigures';
import { useEarnings } from './useEarnings';

/** It keeps its own time, so that the tick redraws these figures and not the whole of Today. */
export function LiveFigures({
  job,
  openShift,
}: {
  job: Job;
  openShift: Shift | null;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const now = useNow(useIsFocused() && openShift ? SECOND : MINUTE);
  const today = localDateOf(now, clock.zone());
  // Past midnight, a night shift still adds to the day it began on.
  const day = openShift ? localDateOf(openShift.start, openShift.zone) : today;
  const { earnings, error } = useEarnings(job, openShift, day, now);

  if (!earnings) {
    return error ? <FailureBanner error={error} /> : <Loading />;
  }
  const { open, rate, week } = earnings;
  const isSalaried = inForce(job.rules, day).rateType === 'fixed';
  return (
    <>
      <Card>
        <ClockStatus job={job} openShift={openShift} today={today} />
        {open ? (
          <HeroAmount
            amount={open.pay}
            label={t(
              isSalaried ? 'today.towardsSalary' : 'today.earnedThisShift',
            )}
          />
        ) : (
          <HeroAmount
            amount={earnings.day.pay}
            label={t(
              isSalaried ? 'today.towardsSalaryToday' : 'today.earnedToday',
            )}
          />
        )}
        {open && rate && <RunningFigures open={open} rate={rate} now={now} />}
      </Card>
      <SideBySide>
        {open ? (
          <FigureTile
            label={day === today ? t('today.title') : format.day(day)}
            figure={format.money(earnings.day.pay)}
            detail={format.duration(earnings.day.workedMin)}
          />
        ) : (
          <FigureTile
            label={t('today.workedToday')}
            figure={format.duration(earnings.day.workedMin)}
            detail={t('shift.count', { count: earnings.day.shifts })}
          />
        )}
        <FigureTile
          label={t('today.thisWeek')}
          figure={format.money(week.pay)}
          detail={format.duration(week.workedMin)}
        />
      </SideBySide>
    </>
  );
}
