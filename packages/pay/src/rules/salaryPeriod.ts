import {
  inForce,
  type DateRange,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { daysBetween } from '../calendar/dates';
import { periodOf } from '../calendar/periods';
import { sumOf } from '../sumOf';
import { splitAtRuleChanges } from './splitAtRuleChanges';

/** The week or month a day's salary is paid for. Null if the job had none then. */
export function salaryPeriodOf(job: Job, date: LocalDate): DateRange | null {
  const { rateType, fixedPeriod, weekStartsOn } = inForce(job.rules, date);
  return rateType === 'fixed'
    ? periodOf(fixedPeriod, date, weekStartsOn)
    : null;
}

/** A change within the period counts by calendar days. */
export function salaryFor(job: Job, period: DateRange): number {
  const salaried = splitAtRuleChanges(job, period).filter(({ from }) => {
    const paidIn = salaryPeriodOf(job, from);
    return paidIn?.from === period.from && paidIn.to === period.to;
  });
  return sumOf(salaried, part => {
    const amount = inForce(job.rules, part.from).fixedAmount ?? 0;
    return amount * (dayCountOf(part) / dayCountOf(period));
  });
}

function dayCountOf({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}
