import {
  mergeLines,
  roundMoney,
  sumOf,
  type PayLine,
  type PricedShift,
} from '@shiftworth/pay';

const HOUR_DIGITS = 2;

/** How far an honest payroll can be off by rounding each line, its hours and its rate. */
export function roundingAllowance(
  shifts: readonly PricedShift[],
  digits: number,
): number {
  const lines = shifts.flatMap(shift => shift.lines);
  const aCentALine = mergeLines(shifts).length / 10 ** digits;
  return roundMoney(
    aCentALine + sumOf(lines, line => driftOf(line, digits)),
    digits,
  );
}

function driftOf({ minutes, rate }: PayLine, digits: number): number {
  if (rate === null) {
    return 0;
  }
  const hours = minutes / 60;
  return (
    Math.abs(roundMoney(hours, HOUR_DIGITS) - hours) * rate +
    Math.abs(roundMoney(rate, digits) - rate) * hours
  );
}
