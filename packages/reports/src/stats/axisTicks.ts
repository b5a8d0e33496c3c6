const MOST_STEPS = 4;
const ROUND_STEPS = [1, 2, 5];

/** Whole, round values from 0 to the first that holds the largest value. */
export function axisTicks(largest: number): number[] {
  const leastStep = Math.max(1, largest / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(leastStep));
  const step =
    power * (ROUND_STEPS.find(round => round * power >= leastStep) ?? 10);
  // Float noise in a sum must not add a step.
  const steps = Math.max(1, Math.ceil(Number((largest / step).toFixed(6))));
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}
