import { currentRate, periodOf, totalsOf } from '@shiftworth/pay';
import type { Instant, Job, LocalDate, Shift } from '@shiftworth/records';
import { useSettings } from '../../hooks/useSettings';
import { useLivePricing } from './useLivePricing';

/** What the open shift, its day and its week have earned. */
export function useEarnings(
  job: Job,
  openShift: Shift | null,
  day: LocalDate,
  now: Instant,
) {
  const week = periodOf('week', day, useSettings().weekStartsOn);
  const { priced, neighbours, error } = useLivePricing(week, {
    job,
    openShift,
    day,
    now,
  });
  if (!priced) {
    return { error };
  }
  return {
    earnings: {
      open: priced.find(({ shift }) => shift === openShift),
      rate: openShift && currentRate(job, neighbours, openShift, now),
      day: totalsOf(priced.filter(({ date }) => date === day)),
      week: totalsOf(priced),
    },
  };
}
