import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inForce, type Job, type Shift } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { HeroAmount } from '../../components/HeroAmount';
import { useFormat } from '../../providers/FormatProvider';
import { Card, Loading } from '../../ui';
import { ClockStatus } from './ClockStatus';
import { RunningFigures } from './RunningFigures';
import { TotalTiles } from './TotalTiles';
import { useEarnings, type Earnings } from './useEarnings';
import { useLiveNow } from './useLiveNow';

interface Props {
  job: Job;
  openShift: Shift | null;
  /** Stands between the main figure and the totals. */
  children: ReactNode;
}

/** It keeps its own time, so that the tick redraws these figures and not the whole of Today. */
export function LiveFigures({ job, openShift, children }: Props) {
  const now = useLiveNow(openShift);
  const { earnings, error } = useEarnings(job, openShift, now);
  return (
    <>
      <FailureBanner error={error} />
      {!earnings && error === undefined && <Loading />}
      {earnings && (
        <Card>
          <ClockStatus job={job} openShift={openShift} />
          <MainAmount job={job} earnings={earnings} />
          {earnings.open && earnings.rate && (
            <RunningFigures
              open={earnings.open}
              rate={earnings.rate}
              now={now}
            />
          )}
        </Card>
      )}
      {children}
      {earnings && <TotalTiles earnings={earnings} />}
    </>
  );
}

function MainAmount({ job, earnings }: { job: Job; earnings: Earnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, day, date, isToday, hasOtherJobs } = earnings;
  const kind =
    inForce(job.rules, date).rateType === 'fixed' ? 'salary' : 'earned';
  if (open) {
    return <HeroAmount amount={open.pay} label={t(`today.${kind}.shift`)} />;
  }
  const source = hasOtherJobs ? 'allJobs' : kind;
  const label = isToday
    ? t(`today.${source}.today`)
    : t(`today.${source}.onDay`, { day: format.day(date) });
  return <HeroAmount amount={day.pay} label={label} />;
}
