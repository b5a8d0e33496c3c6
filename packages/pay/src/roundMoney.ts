// Floats hold 1.005 as 1.00499999…, and a long sum drifts further. An amount
// that close to a half is taken to be one.
const RELATIVE_NOISE = 1e-12;
const MAX_NOISE = 0.001;

/** Halves round up, as on paper. A negative amount mirrors the positive one. */
export function roundMoney(amount: number, digits: number): number {
  const scale = 10 ** digits;
  const units = Math.abs(amount) * scale;
  const noise = Math.min(units * RELATIVE_NOISE, MAX_NOISE);
  const rounded = Math.round(units + noise) / scale;
  return amount < 0 && rounded > 0 ? -rounded : rounded;
}
