import { roundMoney } from '@shiftworth/pay';

/** What the rounded parts lack to add up to their rounded total. */
export function roundingDifference(
  total: number,
  parts: readonly number[],
  digits: number,
): number {
  const round = (amount: number) => roundMoney(amount, digits);
  return round(parts.reduce((left, part) => left - round(part), round(total)));
}
