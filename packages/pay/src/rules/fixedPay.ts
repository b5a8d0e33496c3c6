import type { PayRules } from '@shiftworth/records';
import { hourlyLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';

const STANDARD_WEEK_MIN = 40 * 60;
const WEEKS_IN = { week: 1, month: 52 / 12 };

/** A salary as it is earned, hour by hour. `spreadSalary` makes it whole. */
export function fixedPay({ rules, workedMs }: Work, otMs: number): PayLine[] {
  const base = hourlyBaseOf(rules);
  return [
    hourlyLine('salary', workedMs - otMs, base),
    hourlyLine('overtime', otMs, base * rules.otMultiplier, rules.otMultiplier),
  ];
}

function hourlyBaseOf(rules: PayRules): number {
  const weeklyHours = (rules.weeklyOtThresholdMin ?? STANDARD_WEEK_MIN) / 60;
  const contractHours = weeklyHours * WEEKS_IN[rules.fixedPeriod];
  return (rules.fixedAmount ?? 0) / contractHours;
}
