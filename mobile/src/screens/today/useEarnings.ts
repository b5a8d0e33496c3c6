import {
  currentRate,
  isWithin,
  localDateOf,
  periodOf,
  totalsOf,
} from '@shiftworth/pay';
import type { Instant, Job, Shift } from '@shiftworth/records';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../providers/ServicesProvider';
import { useLivePricing } from './useLivePricing';
import { useWorkDay } from './useWorkDay';

export type Earnings = NonNullable<ReturnType<typeof useEarnings>['earnings']>;

/** What the open shift, the working day and its week have earned. */
export function useEarnings(job: Job, openShift: Shift | null, now: Instant) {
  const today = localDateOf(now, useServices().clock.zone());
  const { day, error: dayError } = useWorkDay(openShift, today);
  const week = periodOf('week', day, useSettings().weekStartsOn);
  const { priced, neighbours, error } = useLivePricing(week, {
    job,
    openShift,
    day,
    now,
  });
  return {
    error: error ?? dayError,
    earnings: priced && {
      date: day,
      isToday: day === today,
      isThisWeek: isWithin(today, week),
      hasOtherJobs: priced.some(
        ({ date, shift }) => date === day && shift.jobId !== job.id,
      ),
      open: priced.find(({ shift }) => shift === openShift),
      rate: openShift && currentRate(job, neighbours, openShift, now),
      day: totalsOf(priced.filter(({ date }) => date === day)),
      week: totalsOf(priced),
    },
  };
}
