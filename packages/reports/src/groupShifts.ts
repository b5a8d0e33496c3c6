import { totalsOf, type PricedShift, type Totals } from '@shiftworth/pay';
import type { LocalDate } from '@shiftworth/records';

export type GroupUnit = 'day' | 'month';

export interface ShiftGroup {
  firstDay: LocalDate;
  shifts: PricedShift[];
  totals: Totals;
}

/** The days or months that hold a shift. Groups and their shifts come newest first. */
export function groupShifts(
  priced: readonly PricedShift[],
  unit: GroupUnit,
): ShiftGroup[] {
  const byFirstDay = new Map<LocalDate, PricedShift[]>();
  for (const shift of priced) {
    const firstDay =
      unit === 'day' ? shift.date : `${shift.date.slice(0, 7)}-01`;
    const shifts = byFirstDay.get(firstDay) ?? [];
    shifts.push(shift);
    byFirstDay.set(firstDay, shifts);
  }
  return [...byFirstDay]
    .map(([firstDay, shifts]) => ({
      firstDay,
      shifts: shifts.sort((a, b) => b.shift.start - a.shift.start),
      totals: totalsOf(shifts),
    }))
    .sort((a, b) => (a.firstDay < b.firstDay ? 1 : -1));
}
