import { useMemo } from 'react';
import {
  dateOfShift,
  isWithin,
  priceAsEarned,
  pricingRange,
} from '@shiftworth/pay';
import type {
  DateRange,
  Instant,
  Job,
  LocalDate,
  Shift,
} from '@shiftworth/records';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';

interface ClockState {
  job: Job;
  openShift: Shift | null;
  day: LocalDate;
  now: Instant;
}

/** A range's shifts as earned so far. A tick reprices only the open shift and its `neighbours`. */
export function useLivePricing(
  range: DateRange,
  { job, openShift, day, now }: ClockState,
) {
  const jobs = useSlot(jobsSlot);
  const { data: finished, error } = useShiftsToPrice(range);

  const { neighbours, pricedOthers } = useMemo(() => {
    const period = pricingRange([job], { from: day, to: day });
    const isNeighbour = (shift: Shift) =>
      shift.jobId === job.id && isWithin(dateOfShift(shift), period);
    const shifts = finished ?? [];
    return {
      neighbours: shifts.filter(isNeighbour),
      // The time does not bear on finished shifts.
      pricedOthers: priceAsEarned(jobs, shifts, 0).filter(
        ({ shift }) => !isNeighbour(shift),
      ),
    };
  }, [jobs, job, day, finished]);

  const live = openShift ? [...neighbours, openShift] : neighbours;
  const priced =
    finished &&
    [...pricedOthers, ...priceAsEarned([job], live, now)].filter(({ date }) =>
      isWithin(date, range),
    );
  return { priced, neighbours, error };
}
