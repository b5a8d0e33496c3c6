import type { PayLine } from '@shiftworth/pay';

/** The lines' amounts together, or a part of each. */
export function amountOf(
  lines: readonly PayLine[],
  partOf = (line: PayLine) => line.amount,
): number {
  return lines.reduce((sum, line) => sum + partOf(line), 0);
}
