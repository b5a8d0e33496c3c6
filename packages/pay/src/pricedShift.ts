import type { LocalDate, Shift } from '@shiftworth/records';
import type { PayLine } from './payLine';

/** Minutes are fractional and amounts unrounded. */
export interface PricedShift {
  shift: Shift;
  /** The local day the shift starts on, which all of it belongs to. */
  date: LocalDate;
  workedMin: number;
  breakMin: number;
  otMin: number;
  nightMin: number;
  /** The sum of the lines. */
  pay: number;
  /** The sum of the overtime lines. */
  otPay: number;
  lines: PayLine[];
}

export function amountsOf(
  lines: readonly PayLine[],
): Pick<PricedShift, 'pay' | 'otPay'> {
  let pay = 0;
  let otPay = 0;
  for (const { kind, amount } of lines) {
    pay += amount;
    if (kind === 'overtime' || kind === 'overtimePremium') {
      otPay += amount;
    }
  }
  return { pay, otPay };
}
