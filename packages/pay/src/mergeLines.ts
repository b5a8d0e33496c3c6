import type { PayLine } from './payLine';
import type { PricedShift } from './pricedShift';

/** One line for each kind, name, rate and multiplier, in the order first met. */
export function mergeLines(priced: readonly PricedShift[]): PayLine[] {
  const merged = new Map<string, PayLine>();
  for (const line of priced.flatMap(({ lines }) => lines)) {
    // Two periods' averages can be equal but for float noise.
    const rate = line.rate?.toFixed(8);
    const key = `${line.kind} ${rate} ${line.multiplier} ${line.name}`;
    const total = merged.get(key) ?? { ...line, minutes: 0, amount: 0 };
    total.minutes += line.minutes;
    total.amount += line.amount;
    merged.set(key, total);
  }
  return [...merged.values()];
}
