import {
  inForce,
  type DateRange,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { joinRanges, periodOf } from './calendar/periods';
import { salaryKeyOf, salaryPeriodOf } from './rules/salaryPeriod';
import { splitAtRuleChanges } from './rules/splitAtRuleChanges';

/**
 * The days whose shifts are needed to price those in `range`: whole overtime
 * weeks and salary periods. Price these, then select.
 */
export function pricingRange(
  jobs: readonly Job[],
  range: DateRange,
): DateRange {
  return jobs
    .flatMap(job => [wholeWeeks(job, range), wholeSalaryPeriods(job, range)])
    .reduce(joinRanges, range);
}

function wholeWeeks(job: Job, range: DateRange): DateRange {
  const weeks = edgesOf(job, range)
    .map(date => periodOf('week', date, inForce(job.rules, date).weekStartsOn))
    .reduce(joinRanges, range);
  // When the week's first day has changed, the days added may be mid-week too.
  return weeks.from < range.from
    ? wholeWeeks(job, { ...range, from: weeks.from })
    : weeks;
}

function wholeSalaryPeriods(job: Job, range: DateRange): DateRange {
  return edgesOf(job, range)
    .filter(date => salaryKeyOf(job, date) !== null)
    .map(date => salaryPeriodOf(job, date))
    .reduce(joinRanges, range);
}

/** The first and last day under each version of the rules. */
function edgesOf(job: Job, range: DateRange): LocalDate[] {
  return splitAtRuleChanges(job, range).flatMap(({ from, to }) => [from, to]);
}
