import { MINUTE } from '../calendar/units';
import type { Work } from '../time/work';
import { createDayTotals } from './dayTotals';
import { isOrdinary } from './isOrdinary';
import { overtimePeriodOf } from './overtimePeriod';
import { isSeventhDay, SEVENTH_DAY_OVERTIME_MS } from './seventhDay';

/** A shift ends with its overtime, and its overtime ends with its double time. */
export interface Overtime {
  otMs: number;
  doubleMs: number;
  /** The regular time that is left after the shift. May be Infinity. */
  leftMs: number;
}

const NEVER: Overtime = { otMs: 0, doubleMs: 0, leftMs: Infinity };

/**
 * Tells overtime from regular time as one job's work is added in start order.
 * Only regular time fills the period's threshold, so no moment is overtime twice.
 */
export function createOvertimeTally() {
  const workedMs = createDayTotals();
  const regularMs = createDayTotals();

  function overtimeOf(work: Work): Overtime {
    if (!isOrdinary(work)) {
      return NEVER;
    }
    const { rules, day, paidMs } = work;
    const period = overtimePeriodOf(rules.overtimeCycle, day);
    const today = workedMs.on(day);
    let untilDouble = thresholdMs(rules.doubleTimeThresholdMin) - today;
    let untilOvertime = Math.min(
      thresholdMs(rules.dailyOtThresholdMin) - today,
      thresholdMs(rules.weeklyOtThresholdMin) - regularMs.over(period),
      untilDouble,
    );
    if (isSeventhDay(work, workedMs)) {
      untilOvertime = 0;
      untilDouble = Math.min(untilDouble, SEVENTH_DAY_OVERTIME_MS - today);
    }
    return {
      otMs: timePast(untilOvertime, paidMs),
      doubleMs: timePast(untilDouble, paidMs),
      leftMs: Math.max(0, untilOvertime - paidMs),
    };
  }

  /** Counts the work towards the thresholds, and returns its overtime. */
  function add(work: Work): Overtime {
    const overtime = overtimeOf(work);
    if (isOrdinary(work)) {
      workedMs.add(work.day, work.paidMs);
      regularMs.add(work.day, work.paidMs - overtime.otMs);
    }
    return overtime;
  }

  return { overtimeOf, add };
}

/** A threshold that is off is never reached. */
export function thresholdMs(minutes: number | null): number {
  return minutes === null ? Infinity : Math.round(minutes * MINUTE);
}

function timePast(allowanceMs: number, ms: number): number {
  return allowanceMs > 0 ? Math.max(0, ms - allowanceMs) : ms;
}
