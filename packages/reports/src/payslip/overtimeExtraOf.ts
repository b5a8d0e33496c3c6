import { sumOf, totalsOf, type PricedShift } from '@shiftworth/pay';

/** What is lost when overtime is paid at the normal rate. */
export function overtimeExtraOf(shifts: readonly PricedShift[]): number {
  // Overtime on an average base is no plain multiple of the normal rate.
  const normalRates = new Map<string, number>();
  let atNormalRate = 0;
  for (const { shift, lines } of shifts) {
    const rate =
      lines.find(({ kind }) => kind === 'regular')?.rate ??
      normalRates.get(shift.rateId);
    if (rate !== undefined) {
      normalRates.set(shift.rateId, rate);
    }
    atNormalRate += sumOf(
      lines.filter(({ kind }) => kind === 'overtime' || kind === 'doubleTime'),
      ({ minutes, amount, multiplier }) =>
        rate === undefined ? amount / (multiplier ?? 1) : (rate * minutes) / 60,
    );
  }
  return totalsOf(shifts).otPay - atNormalRate;
}
