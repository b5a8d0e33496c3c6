import { mergeLines, type PricedShift } from '@shiftworth/pay';

/** The part of the shifts' pay that is a fixed salary. */
export function salaryIn(priced: readonly PricedShift[]): number {
  return mergeLines(priced)
    .filter(({ kind }) => kind === 'salary')
    .reduce((sum, { amount }) => sum + amount, 0);
}
