import { addDays, dateOfShift, datesIn } from '@shiftworth/pay';
import type { LocalDate, Shift } from '@shiftworth/records';
import { recentRange } from './recentRange';

/** The shifts of one day in start order. A day off has none. */
export type WorkDay = readonly Shift[];

export interface WorkPattern {
  from: LocalDate;
  /** Each day from the first recent shift to yesterday, or to today once that is worked. */
  days: WorkDay[];
}

const FEWEST_DAYS = 7;
const FEWEST_WORKED_DAYS = 3;
/** A job that has not been worked for this long has no pattern any more. */
const DORMANT_DAYS = 28;

export function isWorked(day: WorkDay): boolean {
  return day.length > 0;
}

/** How one job was worked lately. Null when there is too little to go by. */
export function workPatternOf(
  finished: readonly Shift[],
  today: LocalDate,
): WorkPattern | null {
  const byDate = new Map<LocalDate, WorkDay>();
  for (const shift of [...finished].sort((a, b) => a.start - b.start)) {
    const date = dateOfShift(shift);
    byDate.set(date, [...(byDate.get(date) ?? []), shift]);
  }
  const from = datesIn(recentRange(today)).find(date => byDate.has(date));
  if (from === undefined) {
    return null;
  }
  const to = byDate.has(today) ? today : addDays(today, -1);
  const days = datesIn({ from, to }).map(date => byDate.get(date) ?? []);
  const isEnough =
    days.length >= FEWEST_DAYS &&
    days.filter(isWorked).length >= FEWEST_WORKED_DAYS &&
    days.slice(-DORMANT_DAYS).some(isWorked);
  return isEnough ? { from, days } : null;
}
