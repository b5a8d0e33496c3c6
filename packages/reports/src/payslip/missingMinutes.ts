import type { Totals } from '@shiftworth/pay';

/** Half of the hundredth of an hour that payroll rounds to. */
const ROUNDING_MIN_A_SHIFT = 0.3;

/**
 * The time a payslip lacks, negative if it has more. Its hours may or may not
 * include leave and sickness, so the nearest reading counts.
 */
export function missingMinutes(
  { shifts, workedMin, leaveMin, sickMin }: Totals,
  paidMin: number,
): number {
  const gap = [0, leaveMin, sickMin, leaveMin + sickMin]
    .map(awayMin => workedMin + awayMin - paidMin)
    .reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a));
  return Math.abs(gap) < Math.max(1, shifts * ROUNDING_MIN_A_SHIFT) ? 0 : gap;
}
