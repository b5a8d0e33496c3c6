import { useMemo } from 'react';
import {
  currentRate,
  isWithin,
  localDateOf,
  periodOf,
  priceAsEarned,
  pricingRange,
  totalsOf,
} from '@shiftworth/pay';
import type { Instant, Job, LocalDate, Shift } from '@shiftworth/records';
import { useSettings } from '../../hooks/useSettings';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';

/** What the open shift, its day and its week have earned. A tick reprices only that shift's own period. */
export function useEarnings(
  job: Job,
  openShift: Shift | null,
  day: LocalDate,
  now: Instant,
) {
  const jobs = useSlot(jobsSlot);
  const week = periodOf('week', day, useSettings().weekStartsOn);
  const { data: finished, error } = useShiftsToPrice(week);

  const { samePeriod, pricedOthers } = useMemo(() => {
    const period = pricingRange([job], { from: day, to: day });
    const inPeriod = (shift: Shift) =>
      shift.jobId === job.id &&
      isWithin(localDateOf(shift.start, shift.zone), period);
    const shifts = finished ?? [];
    return {
      samePeriod: shifts.filter(inPeriod),
      // The time does not bear on finished shifts.
      pricedOthers: priceAsEarned(jobs, shifts, 0).filter(
        ({ shift }) => !inPeriod(shift),
      ),
    };
  }, [jobs, job, day, finished]);

  if (!finished) {
    return { error };
  }
  const live = priceAsEarned(
    [job],
    openShift ? [...samePeriod, openShift] : samePeriod,
    now,
  );
  const priced = [...pricedOthers, ...live];
  return {
    earnings: {
      open: live.find(({ shift }) => shift === openShift),
      rate: openShift && currentRate(job, samePeriod, openShift, now),
      day: totalsOf(priced.filter(({ date }) => date === day)),
      week: totalsOf(priced.filter(({ date }) => isWithin(date, week))),
    },
  };
}
