import { useMemo } from 'react';
import {
  addDays,
  isWithin,
  priceShifts,
  type PricedShift,
} from '@shiftworth/pay';
import type { DateRange } from '@shiftworth/records';
import { jobsSlot, shiftIndexSlot } from '../store/slots';
import { useShiftsToPrice } from './useShiftsToPrice';
import { useSlot, type Loadable } from './useSlot';

export const ALL_TIME: DateRange = { from: '1900-01-01', to: '2999-12-31' };

/** The finished shifts of a range in start order, priced within their whole weeks and salary periods. */
export function usePricedShifts({
  from,
  to,
}: DateRange): Loadable<PricedShift[]> {
  const jobs = useSlot(jobsSlot);
  const { days } = useSlot(shiftIndexSlot);
  const { data: shifts, error } = useShiftsToPrice(
    worthReading({ from, to }, days),
  );
  const data = useMemo(
    // The time does not bear on finished shifts.
    () =>
      shifts &&
      priceShifts(jobs, shifts, 0).filter(({ date }) =>
        isWithin(date, { from, to }),
      ),
    [jobs, shifts, from, to],
  );
  return { data, error };
}

/** The part of a range that can hold shifts, or else its first day. */
function worthReading(range: DateRange, stored: DateRange | null): DateRange {
  const firstDay = { from: range.from, to: range.from };
  if (!stored) {
    return firstDay;
  }
  // Stored days are in UTC, up to a day from the local ones.
  const earliest = addDays(stored.from, -1);
  const latest = addDays(stored.to, 1);
  const from = range.from > earliest ? range.from : earliest;
  const to = range.to < latest ? range.to : latest;
  return from <= to ? { from, to } : firstDay;
}
