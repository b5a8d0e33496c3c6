import { HOUR, MINUTE } from './calendar/units';

export type PayLineKind =
  | 'regular'
  | 'overtime'
  | 'doubleTime'
  | 'shift'
  | 'salary'
  | 'oncall'
  | 'h24'
  | 'leave'
  | 'sick'
  // Only the extra, for time that another line has already paid once.
  | 'overtimePremium'
  | 'doubleTimePremium'
  | 'night'
  | 'premium'
  // Amounts with no time.
  | 'tips'
  | 'bonus'
  | 'mileage';

export const OVERTIME_KINDS = new Set<PayLineKind>([
  'overtime',
  'overtimePremium',
  'doubleTime',
  'doubleTimePremium',
]);
export const EXTRA_KINDS = new Set<PayLineKind>(['tips', 'bonus', 'mileage']);

/** One row of a payslip. With a rate, its amount is always hours × rate. */
export interface PayLine {
  kind: PayLineKind;
  /** A premium's own name. */
  name?: string;
  minutes: number;
  /** Per hour, with the multiplier already in it. Null for a flat amount. */
  rate: number | null;
  /** Names the rule, as in "Night ×1.25". Null when there is none. */
  multiplier: number | null;
  amount: number;
}

export function hourlyLine(
  kind: PayLineKind,
  ms: number,
  rate: number,
  multiplier: number | null = null,
): PayLine {
  const amount = (ms * rate) / HOUR;
  return { kind, minutes: ms / MINUTE, rate, multiplier, amount };
}

export function flatLine(
  kind: PayLineKind,
  ms: number,
  amount: number,
): PayLine {
  return { kind, minutes: ms / MINUTE, rate: null, multiplier: null, amount };
}
