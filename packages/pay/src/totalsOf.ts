import type { PricedShift } from './pricedShift';
import { sumOf } from './sumOf';

export interface Totals {
  shifts: number;
  workedMin: number;
  breakMin: number;
  paidBreakMin: number;
  leaveMin: number;
  sickMin: number;
  otMin: number;
  nightMin: number;
  pay: number;
  otPay: number;
  extrasPay: number;
}

/** Unrounded: round a total to show it, never the rows that make it. */
export function totalsOf(priced: readonly PricedShift[]): Totals {
  return {
    shifts: priced.length,
    workedMin: sumOf(priced, shift => shift.workedMin),
    breakMin: sumOf(priced, shift => shift.breakMin),
    paidBreakMin: sumOf(priced, shift => shift.paidBreakMin),
    leaveMin: sumOf(priced, shift => shift.leaveMin),
    sickMin: sumOf(priced, shift => shift.sickMin),
    otMin: sumOf(priced, shift => shift.otMin),
    nightMin: sumOf(priced, shift => shift.nightMin),
    pay: sumOf(priced, shift => shift.pay),
    otPay: sumOf(priced, shift => shift.otPay),
    extrasPay: sumOf(priced, shift => shift.extrasPay),
  };
}
