import type { PayRules } from '@shiftworth/records';
import { hourlyLine, type PayLine, type PayLineKind } from '../payLine';
import type { BasicPay } from './basicPay';
import type { Overtime } from './overtime';

/**
 * An hour of overtime earns its own base, and an extra on that base or on the
 * period's average. An hour that the basic pay covers earns only the extra.
 */
export function overtimePay(
  { otMultiplier, doubleTimeMultiplier }: PayRules,
  { otMs, doubleMs }: Overtime,
  { base, uncoveredMs }: BasicPay,
  average: number | null,
): PayLine[] {
  const extraAt = (multiplier: number) => (average ?? base) * (multiplier - 1);
  const extraOnly = (kind: PayLineKind, ms: number, multiplier: number) =>
    hourlyLine(kind, ms, extraAt(multiplier), multiplier);
  const inFull = (kind: PayLineKind, ms: number, multiplier: number) =>
    hourlyLine(kind, ms, base + extraAt(multiplier), multiplier);

  const uncoveredDoubleMs = Math.min(doubleMs, uncoveredMs);
  const coveredDoubleMs = doubleMs - uncoveredDoubleMs;
  const coveredMs = otMs - uncoveredMs;
  return [
    extraOnly('overtimePremium', coveredMs - coveredDoubleMs, otMultiplier),
    extraOnly('doubleTimePremium', coveredDoubleMs, doubleTimeMultiplier),
    inFull('overtime', uncoveredMs - uncoveredDoubleMs, otMultiplier),
    inFull('doubleTime', uncoveredDoubleMs, doubleTimeMultiplier),
  ];
}
