import { roundMoney, totalsOf, type PricedShift } from '@shiftworth/pay';
import type { PayslipCheck } from '@shiftworth/records';
import { causesOf, type Cause } from './causesOf';
import { missingMinutes } from './missingMinutes';
import { roundingAllowance } from './roundingAllowance';

export interface Verdict {
  check: PayslipCheck;
  status: 'matches' | 'short' | 'settled' | 'extra';
  /** Between the two gross amounts, whichever is larger. In a match, it is rounding. */
  gap: number;
  owed: number;
  /** Negative when the payslip has more. Null when no hours were typed. */
  missingMin: number | null;
  causes: Cause[];
}

export function verdictOf(
  shifts: readonly PricedShift[],
  check: PayslipCheck,
  digits: number,
): Verdict {
  const round = (amount: number) => roundMoney(amount, digits);
  const totals = totalsOf(shifts);
  const allowance = roundingAllowance(shifts, digits);
  const missing = round(round(totals.pay) - check.gross);
  const gap = Math.abs(missing);
  const missingMin =
    check.minutes === null ? null : missingMinutes(totals, check.minutes);

  if (missing <= allowance) {
    const status = gap <= allowance ? 'matches' : 'extra';
    return { check, status, gap, owed: 0, missingMin, causes: [] };
  }
  const left = round(missing - check.settledAmount);
  const owed = left > allowance ? left : 0;
  const equalsGap = (amount: number) =>
    Math.abs(round(amount - gap)) <= allowance;
  return {
    check,
    status: owed > 0 ? 'short' : 'settled',
    gap,
    owed,
    missingMin,
    causes: causesOf(shifts, equalsGap, missingMin),
  };
}
