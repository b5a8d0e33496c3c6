import { HOUR } from '../calendar/units';
import { flatLine, hourlyLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';
import { thresholdMs } from './overtime';

/**
 * The flat amount covers a shift up to the daily threshold, or all of it when
 * that is off. Covered overtime is already paid once, so it earns only the extra.
 */
export function perShiftPay(work: Work, otMs: number): PayLine[] {
  const { rate: flatAmount, workedMs } = work;
  const { dailyOtThresholdMin, otMultiplier } = work.rules;
  const coversMs =
    dailyOtThresholdMin === null ? workedMs : thresholdMs(dailyOtThresholdMin);
  const uncoveredMs = Math.max(0, workedMs - coversMs);
  const base = coversMs > 0 ? (flatAmount * HOUR) / coversMs : 0;
  const premium = base * (otMultiplier - 1);
  return [
    flatLine('shift', workedMs - uncoveredMs, flatAmount),
    hourlyLine('overtimePremium', otMs - uncoveredMs, premium, otMultiplier),
    hourlyLine('overtime', uncoveredMs, base * otMultiplier, otMultiplier),
  ];
}
