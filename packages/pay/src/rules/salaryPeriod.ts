import {
  inForce,
  type DateRange,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { dayNumberOf, daysBetween } from '../calendar/dates';
import { firstDayOfWeek, periodOf } from '../calendar/periods';
import { sumOf } from '../sumOf';
import { splitAtRuleChanges } from './splitAtRuleChanges';

/** The days that share one salary share a key. Null if the job had none then. */
export function salaryKeyOf(job: Job, date: LocalDate): string | null {
  const { rateType, fixedPeriod, weekStartsOn } = inForce(job.rules, date);
  if (rateType !== 'fixed') {
    return null;
  }
  return fixedPeriod === 'month'
    ? date.slice(0, 7)
    : String(firstDayOfWeek(dayNumberOf(date), weekStartsOn));
}

/** The week or month that a salaried day is paid in. */
export function salaryPeriodOf(job: Job, date: LocalDate): DateRange {
  const { fixedPeriod, weekStartsOn } = inForce(job.rules, date);
  return periodOf(fixedPeriod, date, weekStartsOn);
}

/** The salary for that period. A change within it counts by calendar days. */
export function periodSalaryOf(job: Job, date: LocalDate): number {
  const key = salaryKeyOf(job, date);
  const period = salaryPeriodOf(job, date);
  const parts = splitAtRuleChanges(job, period).filter(
    ({ from }) => salaryKeyOf(job, from) === key,
  );
  return sumOf(parts, part => {
    const amount = inForce(job.rules, part.from).fixedAmount ?? 0;
    return amount * (dayCountOf(part) / dayCountOf(period));
  });
}

function dayCountOf({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}
