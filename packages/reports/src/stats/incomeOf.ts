export interface WorkingWeek {
  rate: number;
  hours: number;
  /** How many of a hundred of those hours are overtime. */
  overtimePercent: number;
}

/** What one such week pays. */
export function incomeOf(
  { rate, hours, overtimePercent }: WorkingWeek,
  otMultiplier: number,
): number {
  const overtime = (hours * overtimePercent) / 100;
  return rate * (hours - overtime + overtime * otMultiplier);
}
