import {
  addDays,
  daysBetween,
  isWithin,
  periodOf,
  priceAsEarned,
} from '@shiftworth/pay';
import type { DateRange, Job, LocalDate, Shift } from '@shiftworth/records';
import { salaryIn } from './salaryIn';
import { pointOf, type SeriesPoint, type StatsUnit } from './seriesOf';

interface TrendPeriod {
  unit: StatsUnit;
  today: LocalDate;
  weekStartsOn: number;
}

export interface Trend {
  current: SeriesPoint;
  previous: SeriesPoint;
  hasSalary: boolean;
}

/** The days whose shifts `trendOf` needs. */
export function trendRange(period: TrendPeriod): DateRange {
  const { previous } = sameDaysUpTo(addDays(period.today, -1), period);
  return { from: previous.from, to: period.today };
}

/** The period so far against the same days of the one before. Today counts once it is worked. */
export function trendOf(
  jobs: readonly Job[],
  finished: readonly Shift[],
  period: TrendPeriod,
): Trend {
  // Spread as in History, a whole salary would fall on the few shifts logged so far.
  const priced = priceAsEarned(jobs, finished, 0);
  const { today } = period;
  const lastDay = priced.some(({ date }) => date === today)
    ? today
    : addDays(today, -1);
  const { current, previous } = sameDaysUpTo(lastDay, period);
  const compared = priced.filter(
    ({ date }) => isWithin(date, current) || isWithin(date, previous),
  );
  return {
    current: pointOf(compared, current),
    previous: pointOf(compared, previous),
    hasSalary: salaryIn(jobs, compared) > 0,
  };
}

/** In whole per cent. Null when there was nothing before to compare with. */
export function percentChange(before: number, after: number): number | null {
  return before === 0 ? null : Math.round((after / before) * 100) - 100;
}

function sameDaysUpTo(lastDay: LocalDate, { unit, weekStartsOn }: TrendPeriod) {
  const { from } = periodOf(unit, lastDay, weekStartsOn);
  const before = periodOf(unit, addDays(from, -1), weekStartsOn);
  // After a shorter month, both sides stop at its length.
  const days = Math.min(
    daysBetween(from, lastDay),
    daysBetween(before.from, before.to),
  );
  return {
    current: { from, to: addDays(from, days) },
    previous: { from: before.from, to: addDays(before.from, days) },
  };
}
