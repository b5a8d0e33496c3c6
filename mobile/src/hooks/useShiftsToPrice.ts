import { useMemo } from 'react';
import { pricingRange } from '@shiftworth/pay';
import type { DateRange, Shift } from '@shiftworth/records';
import { shiftSlotsFor } from '../store/shiftDays';
import { jobsSlot } from '../store/slots';
import { useSlot, useSlots, type Loadable } from './useSlot';

/** The finished shifts of a range, with all those around it that bear on their pay. */
export function useShiftsToPrice({ from, to }: DateRange): Loadable<Shift[]> {
  const jobs = useSlot(jobsSlot);
  const slots = useMemo(
    () => shiftSlotsFor(pricingRange(jobs, { from, to })),
    [jobs, from, to],
  );
  const { data: days, error } = useSlots(slots);
  return { data: useMemo(() => days?.flat(), [days]), error };
}
