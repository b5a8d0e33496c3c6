import type { Deduction } from '@shiftworth/records';

interface TakeHome {
  deductions: { name: string; amount: number }[];
  net: number;
}

/**
 * An estimate for one pay period. Each percentage is of the gross, and no
 * deduction takes more than those before it have left.
 */
export function takeHome(
  gross: number,
  deductions: readonly Deduction[],
): TakeHome {
  const result: TakeHome = { deductions: [], net: gross };
  for (const { name, unit, value } of deductions) {
    const due = unit === 'percent' ? (gross * value) / 100 : value;
    const amount = Math.min(due, result.net);
    result.deductions.push({ name, amount });
    result.net -= amount;
  }
  return result;
}
