import { hourlyLine } from '../payLine';
import type { Terms } from '../terms';
import type { Work } from '../time/work';
import type { BasicPay } from './basicPay';

const STANDARD_WEEK_HOURS = 40;
const WEEKS_IN = { week: 1, month: 52 / 12 };

/** A salary as it is earned, hour by hour. `spreadSalary` makes it whole. */
export function fixedPay({ rules, paidMs }: Work, otMs: number): BasicPay {
  const contractHours = weeklyHoursOf(rules) * WEEKS_IN[rules.fixedPeriod];
  const base = (rules.fixedAmount ?? 0) / contractHours;
  const line = hourlyLine('salary', paidMs - otMs, base);
  return { line, uncoveredMs: otMs, base };
}

/** A threshold of 80 h in 14 days is a contract of 40 h a week. */
function weeklyHoursOf({ weeklyOtThresholdMin, overtimeCycle }: Terms): number {
  return weeklyOtThresholdMin === null
    ? STANDARD_WEEK_HOURS
    : weeklyOtThresholdMin / 60 / (overtimeCycle.days / 7);
}
