import {
  inForce,
  type DateRange,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { dayNumberOf } from './calendar/dates';
import { daysFrom, joinRanges } from './calendar/periods';
import {
  overtimeCycleOf,
  overtimePeriodOf,
  overtimeWeekOf,
} from './rules/overtimePeriod';
import { salaryKeyOf, salaryPeriodOf } from './rules/salaryPeriod';
import { splitAtRuleChanges } from './rules/splitAtRuleChanges';

/**
 * The days whose shifts are needed to price those in `range`: whole overtime
 * periods and salary periods. Price these, then select.
 */
export function pricingRange(
  jobs: readonly Job[],
  range: DateRange,
): DateRange {
  return jobs
    .flatMap(job => [
      withSeventhDayWeeks(job, wholeOvertimePeriods(job, range)),
      wholeSalaryPeriods(job, range),
    ])
    .reduce(joinRanges, range);
}

function wholeOvertimePeriods(job: Job, range: DateRange): DateRange {
  const periods = edgesOf(job, range)
    .map(date => rangeAround(job, date, overtimePeriodOf))
    .reduce(joinRanges, range);
  // When the period has changed, the days added may be mid-period too.
  return periods.from < range.from
    ? wholeOvertimePeriods(job, { ...range, from: periods.from })
    : periods;
}

/** A seventh day looks back over its week, which a period may cut through. */
function withSeventhDayWeeks(job: Job, range: DateRange): DateRange {
  return edgesOf(job, range)
    .filter(date => inForce(job.rules, date).seventhDay)
    .map(date => rangeAround(job, date, overtimeWeekOf))
    .reduce(joinRanges, range);
}

function wholeSalaryPeriods(job: Job, range: DateRange): DateRange {
  return edgesOf(job, range)
    .filter(date => salaryKeyOf(job, date) !== null)
    .map(date => salaryPeriodOf(job, date))
    .reduce(joinRanges, range);
}

function rangeAround(
  job: Job,
  date: LocalDate,
  daysOf: typeof overtimePeriodOf,
): DateRange {
  const cycle = overtimeCycleOf(inForce(job.rules, date));
  const { first, days } = daysOf(cycle, dayNumberOf(date));
  return daysFrom(first, days);
}

/** The first and last day under each version of the rules. */
function edgesOf(job: Job, range: DateRange): LocalDate[] {
  return splitAtRuleChanges(job, range).flatMap(({ from, to }) => [from, to]);
}
