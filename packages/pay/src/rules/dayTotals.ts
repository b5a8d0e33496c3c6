import type { DayNumber } from '../calendar/dates';
import type { Days } from './overtimePeriod';

export type DayTotals = ReturnType<typeof createDayTotals>;

/** Sums are kept by day, since a change of rules can move a period's edges. */
export function createDayTotals() {
  const totals = new Map<DayNumber, number>();

  function on(day: DayNumber): number {
    return totals.get(day) ?? 0;
  }

  function over({ first, days }: Days): number {
    let total = 0;
    for (let day = first; day < first + days; day++) {
      total += totals.get(day) ?? 0;
    }
    return total;
  }

  function add(day: DayNumber, value: number) {
    totals.set(day, on(day) + value);
  }

  return { on, over, add };
}
