import {
  EXTRA_KINDS,
  mergeLines,
  OVERTIME_KINDS,
  sumOf,
  type PayLine,
  type PayLineKind,
  type PricedShift,
} from '@shiftworth/pay';
import { overtimeExtraOf } from './overtimeExtraOf';

/** Something that is worth just what a payslip lacks. */
export type Cause =
  | { type: 'line'; line: PayLine }
  | { type: 'lines'; lines: PayLine[] }
  | { type: 'overtimeExtra' }
  /** Any one of these. */
  | { type: 'shift'; shifts: PricedShift[] };

const PREMIUM_KINDS = new Set<PayLineKind>(['night', 'premium']);
const FAMILIES = [OVERTIME_KINDS, PREMIUM_KINDS, EXTRA_KINDS];

export function causesOf(
  shifts: readonly PricedShift[],
  equalsGap: (amount: number) => boolean,
  missingMin: number | null,
): Cause[] {
  const causes = lineCauses(mergeLines(shifts), equalsGap);
  if (causes.length === 0 && equalsGap(overtimeExtraOf(shifts))) {
    causes.push({ type: 'overtimeExtra' });
  }
  // With every hour on the payslip, a shift of the same worth is a coincidence.
  if (missingMin === 0 && causes.length > 0) {
    return causes;
  }
  const samePay = shifts.filter(({ pay }) => equalsGap(pay));
  const sameLength = samePay.filter(
    ({ workedMin }) =>
      missingMin !== null && Math.abs(workedMin - missingMin) < 1,
  );
  const suspects = sameLength.length > 0 ? sameLength : samePay;
  return suspects.length > 0
    ? [...causes, { type: 'shift', shifts: suspects }]
    : causes;
}

/** Single lines, or failing that all of one kind, or all of related kinds. */
function lineCauses(
  lines: PayLine[],
  equalsGap: (amount: number) => boolean,
): Cause[] {
  const single = lines.filter(({ amount }) => equalsGap(amount));
  if (single.length > 0) {
    return single.map(line => ({ type: 'line', line }));
  }
  const group = [
    ...lines.map(({ kind, name }) =>
      lines.filter(line => line.kind === kind && line.name === name),
    ),
    ...lines.map(({ kind }) => lines.filter(line => line.kind === kind)),
    ...FAMILIES.map(kinds => lines.filter(({ kind }) => kinds.has(kind))),
  ].find(related => equalsGap(sumOf(related, line => line.amount)));
  return group ? [{ type: 'lines', lines: group }] : [];
}
