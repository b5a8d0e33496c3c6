import {
  dateOfShift,
  isWithin,
  periodOf,
  priceShifts,
  totalsOf,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import type { DateRange, Job, LocalDate } from '@shiftworth/records';
import { outlookOf, type Records } from './outlookOf';
import { recentRange } from './recentRange';
import { salaryIn } from './salaryIn';
import type { WorkPattern } from './workPatternOf';

export interface Forecast {
  total: Totals;
  /** Does not grow with hours, so it is left out of the pay of `earned` and `expected`. */
  salary: number;
  earned: Totals;
  expected: Totals;
  /** The shifts that the patterns come from. Null when no job has one. */
  basis: { shifts: number; since: LocalDate } | null;
  plannedCount: number;
  /** Current jobs with no plan, and too little recent history to project. */
  jobsWithoutPattern: Job[];
}

/** The days whose shifts `forecastMonth` needs. */
export function forecastRange(today: LocalDate): DateRange {
  return { from: recentRange(today).from, to: monthOf(today).to };
}

/** Prices this month's real and expected shifts together, so that weekly overtime counts. */
export function forecastMonth(
  jobs: readonly Job[],
  records: Records,
): Forecast {
  const { finished, today, now } = records;
  const month = monthOf(today);
  const outlooks = jobs
    .filter(({ archived }) => !archived)
    .map(job => outlookOf(job, records));
  const toCome = new Set(outlooks.flatMap(({ shifts }) => shifts));
  const priced = priceShifts(jobs, [...finished, ...toCome], now).filter(
    ({ date }) => isWithin(date, month),
  );
  return {
    total: totalsOf(priced),
    salary: salaryIn(jobs, priced),
    earned: besideSalary(
      jobs,
      priced.filter(({ shift }) => !toCome.has(shift)),
    ),
    expected: besideSalary(
      jobs,
      priced.filter(({ shift }) => toCome.has(shift)),
    ),
    basis: basisOf(outlooks.flatMap(({ pattern }) => pattern ?? [])),
    plannedCount: outlooks
      .flatMap(({ plans }) => plans)
      .filter(plan => isWithin(dateOfShift(plan), month)).length,
    jobsWithoutPattern: outlooks
      .filter(({ pattern, plans }) => !pattern && plans.length === 0)
      .map(({ job }) => job),
  };
}

function besideSalary(jobs: readonly Job[], priced: PricedShift[]): Totals {
  const totals = totalsOf(priced);
  return { ...totals, pay: totals.pay - salaryIn(jobs, priced) };
}

function basisOf(patterns: WorkPattern[]): Forecast['basis'] {
  const [since] = patterns.map(({ from }) => from).sort();
  const shifts = patterns.flatMap(({ days }) => days.flat()).length;
  return since === undefined ? null : { shifts, since };
}

function monthOf(date: LocalDate): DateRange {
  return periodOf('month', date, 0);
}
