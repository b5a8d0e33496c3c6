import { useMemo } from 'react';
import { addDays, dateOfShift, localDateOf } from '@shiftworth/pay';
import type { LocalDate, Shift } from '@shiftworth/records';
import { useSlots } from '../../hooks/useSlot';
import { shiftSlotsFor } from '../../store/shiftDays';

/**
 * The day whose earnings Today shows. A night shift belongs to the day it began
 * on, so that day stays up after it ends, until another shift starts.
 */
export function useWorkDay(openShift: Shift | null, today: LocalDate) {
  const slots = useMemo(
    // The longest shift ends two days after the one that it starts on.
    () => shiftSlotsFor({ from: addDays(today, -2), to: today }),
    [today],
  );
  const { data, error } = useSlots(slots);
  const recent = data?.flat() ?? [];
  const shown =
    openShift ??
    recent.find(shift => dateOfShift(shift) === today) ??
    recent.find(({ end, zone }) => end && localDateOf(end, zone) === today);
  return { day: shown ? dateOfShift(shown) : today, error };
}
