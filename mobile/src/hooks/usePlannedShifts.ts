import { useMemo } from 'react';
import { addDays, dateOfShift, isWithin } from '@shiftworth/pay';
import type { DateRange, Shift } from '@shiftworth/records';
import { plannedDaySlot, plannedDaysSlot } from '../store/planned/plannedSlots';
import { useSlot, useSlots, type Loadable } from './useSlot';

/** The planned shifts of a range, in start order. */
export function usePlannedShifts({ from, to }: DateRange): Loadable<Shift[]> {
  const plannedDays = useSlot(plannedDaysSlot);
  const slots = useMemo(() => {
    // Stored days are in UTC, up to a day from the local ones.
    const reach = { from: addDays(from, -1), to: addDays(to, 1) };
    return plannedDays.filter(day => isWithin(day, reach)).map(plannedDaySlot);
  }, [plannedDays, from, to]);
  const { data: days, error } = useSlots(slots);
  const data = useMemo(
    () =>
      days
        ?.flat()
        .filter(shift => isWithin(dateOfShift(shift), { from, to }))
        .sort((a, b) => a.start - b.start),
    [days, from, to],
  );
  return { data, error };
}
