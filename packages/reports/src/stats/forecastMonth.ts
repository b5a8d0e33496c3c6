import {
  datesIn,
  isWithin,
  localDateOf,
  periodOf,
  priceShifts,
  pricingRange,
  totalsOf,
  type PricedShift,
  type Totals,
} from '@shiftworth/pay';
import {
  LONGEST_SHIFT_MS,
  type DateRange,
  type Instant,
  type Job,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import { expectedShifts } from './expectedShifts';
import { moveShift } from './moveShift';
import { recentRange } from './recentRange';
import { salaryIn } from './salaryIn';
import { workPatternOf, type WorkPattern } from './workPatternOf';

interface Records {
  finished: readonly Shift[];
  openShift: Shift | null;
  today: LocalDate;
  now: Instant;
}

export interface Forecast {
  total: Totals;
  /** Does not grow with hours, so it is left out of the pay of `earned` and `expected`. */
  salary: number;
  earned: Totals;
  expected: Totals;
  /** The shifts that the patterns come from. Null when no job has one. */
  basis: { shifts: number; since: LocalDate } | null;
  /** Current jobs with too little recent history to project. */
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
    salary: salaryIn(priced),
    earned: besideSalary(priced.filter(({ shift }) => !toCome.has(shift))),
    expected: besideSalary(priced.filter(({ shift }) => toCome.has(shift))),
    basis: basisOf(outlooks.flatMap(({ pattern }) => pattern ?? [])),
    jobsWithoutPattern: outlooks
      .filter(({ pattern }) => !pattern)
      .map(({ job }) => job),
  };
}

function outlookOf(job: Job, { finished, openShift, today, now }: Records) {
  const own = finished.filter(({ jobId }) => jobId === job.id);
  const pattern = workPatternOf(own, today);
  const running =
    openShift?.jobId === job.id ? [onceFinished(openShift, pattern, now)] : [];
  const taken = new Set(
    [...own, ...running].map(({ start, zone }) => localDateOf(start, zone)),
  );
  // Runs past the month's end, since a weekly salary is shared with the days there.
  const { to } = pricingRange([job], monthOf(today));
  const remaining = datesIn({ from: today, to }).filter(
    date => !taken.has(date),
  );
  const expected = pattern ? expectedShifts(pattern, remaining) : [];
  return { job, pattern, shifts: [...running, ...expected] };
}

/** The shift on the clock lasts as long as a middling one of its type, or else until now. */
function onceFinished(
  open: Shift,
  pattern: WorkPattern | null,
  now: Instant,
): Shift {
  const lengthOf = ({ start, end }: Shift) => (end ?? now) - start;
  const alike = (pattern?.days.flat() ?? [])
    .filter(({ type }) => type === open.type)
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const usual = alike[Math.floor(alike.length / 2)];
  return usual && lengthOf(usual) > lengthOf(open)
    ? { ...moveShift(usual, open.start), rateId: open.rateId, zone: open.zone }
    : { ...open, end: Math.min(now, open.start + LONGEST_SHIFT_MS) };
}

function besideSalary(priced: PricedShift[]): Totals {
  const totals = totalsOf(priced);
  return { ...totals, pay: totals.pay - salaryIn(priced) };
}

function basisOf(patterns: WorkPattern[]): Forecast['basis'] {
  const [since] = patterns.map(({ from }) => from).sort();
  const shifts = patterns.flatMap(({ days }) => days.flat()).length;
  return since === undefined ? null : { shifts, since };
}

function monthOf(date: LocalDate): DateRange {
  return periodOf('month', date, 0);
}
