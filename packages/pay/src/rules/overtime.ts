import { dayNumberOf, type DayNumber } from '../calendar/dates';
import { firstDayOfWeek } from '../calendar/periods';
import { MINUTE } from '../calendar/units';
import type { Work } from '../time/work';
import { dutyPay } from './dutyPay';

/**
 * Tells overtime from regular time as one job's work is added in start order.
 * Only regular time fills a threshold, so no moment is overtime twice.
 */
export function createOvertimeTally() {
  const regularMsByDay = new Map<DayNumber, number>();

  function regularMsIn(first: DayNumber, days: number): number {
    let total = 0;
    for (let day = first; day < first + days; day++) {
      total += regularMsByDay.get(day) ?? 0;
    }
    return total;
  }

  /** How long the next shift can be before overtime starts. May be Infinity. */
  function allowanceOf(work: Work): number {
    if (dutyPay(work)) {
      return Infinity;
    }
    const { dailyOtThresholdMin, weeklyOtThresholdMin, weekStartsOn } =
      work.rules;
    const day = dayNumberOf(work.date);
    const weekStart = firstDayOfWeek(day, weekStartsOn);
    const leftInDay = thresholdMs(dailyOtThresholdMin) - regularMsIn(day, 1);
    const leftInWeek =
      thresholdMs(weeklyOtThresholdMin) - regularMsIn(weekStart, 7);
    return Math.max(0, Math.min(leftInDay, leftInWeek));
  }

  function overtimeOf(work: Work): number {
    return Math.max(0, work.workedMs - allowanceOf(work));
  }

  /** Counts the work towards the thresholds, and returns its overtime. */
  function add(work: Work): number {
    const otMs = overtimeOf(work);
    if (!dutyPay(work)) {
      const day = dayNumberOf(work.date);
      regularMsByDay.set(day, regularMsIn(day, 1) + work.workedMs - otMs);
    }
    return otMs;
  }

  return { allowanceOf, overtimeOf, add };
}

/** A threshold that is off is never reached. */
export function thresholdMs(minutes: number | null): number {
  return minutes === null ? Infinity : Math.round(minutes * MINUTE);
}
