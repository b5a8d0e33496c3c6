import { HOUR } from '../calendar/units';
import type { Work } from '../time/work';
import type { DayTotals } from './dayTotals';
import { overtimeWeekOf } from './overtimePeriod';

/** A seventh day is overtime for this long, then double time. */
export const SEVENTH_DAY_OVERTIME_MS = 8 * HOUR;

const DAYS_BEFORE = [1, 2, 3, 4, 5, 6];

/** The last day of a week whose other six were all worked. */
export function isSeventhDay(
  { rules, day }: Work,
  workedMs: DayTotals,
): boolean {
  return (
    rules.seventhDay &&
    day === overtimeWeekOf(rules.overtimeCycle, day).first + 6 &&
    DAYS_BEFORE.every(days => workedMs.on(day - days) > 0)
  );
}
