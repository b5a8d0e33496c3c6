import {
  addDays,
  addMonths,
  isWithin,
  periodOf,
  totalsOf,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import type { DateRange, LocalDate } from '@shiftworth/records';

export type StatsUnit = 'week' | 'month';

export interface SeriesPoint {
  range: DateRange;
  totals: Totals;
}

const PERIODS_A_PAGE = 6;

/** The days on one page of a chart. Page 0 ends with the current week or month. */
export function seriesRange(
  unit: StatsUnit,
  today: LocalDate,
  pagesBack: number,
  weekStartsOn: number,
): DateRange {
  function periodAgo(count: number) {
    const date =
      unit === 'week' ? addDays(today, -7 * count) : addMonths(today, -count);
    return periodOf(unit, date, weekStartsOn);
  }
  const newest = pagesBack * PERIODS_A_PAGE;
  return {
    from: periodAgo(newest + PERIODS_A_PAGE - 1).from,
    to: periodAgo(newest).to,
  };
}

/** The totals of each week or month of a range, empty ones too, oldest first. */
export function seriesOf(
  priced: readonly PricedShift[],
  unit: StatsUnit,
  { from, to }: DateRange,
  weekStartsOn: number,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  let firstDay = from;
  while (firstDay <= to) {
    const range = periodOf(unit, firstDay, weekStartsOn);
    points.push(pointOf(priced, range));
    firstDay = addDays(range.to, 1);
  }
  return points;
}

export function pointOf(
  priced: readonly PricedShift[],
  range: DateRange,
): SeriesPoint {
  return {
    range,
    totals: totalsOf(priced.filter(({ date }) => isWithin(date, range))),
  };
}
