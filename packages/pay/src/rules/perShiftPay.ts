import { HOUR } from '../calendar/units';
import { flatLine } from '../payLine';
import type { Work } from '../time/work';
import type { BasicPay } from './basicPay';
import { thresholdMs } from './overtime';

/** The flat amount covers a shift up to the daily threshold, or all of it when that is off. */
export function perShiftPay({
  rate: flatAmount,
  paidMs,
  rules,
}: Work): BasicPay {
  const { dailyOtThresholdMin } = rules;
  const coversMs =
    dailyOtThresholdMin === null ? paidMs : thresholdMs(dailyOtThresholdMin);
  const uncoveredMs = Math.max(0, paidMs - coversMs);
  return {
    line: flatLine('shift', paidMs - uncoveredMs, flatAmount),
    uncoveredMs,
    base: coversMs > 0 ? (flatAmount * HOUR) / coversMs : 0,
  };
}
