import {
  inForce,
  type DateRange,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { dayNumberOf, daysBetween } from '../calendar/dates';
import { firstDayOfWeek, periodOf } from '../calendar/periods';
import { payPeriodOf } from '../payroll/payPeriodOf';
import { sumOf } from '../sumOf';
import { splitAtRuleChanges } from './splitAtRuleChanges';

const TIMES_A_YEAR = {
  week: 52,
  month: 12,
  weekly: 52,
  fortnightly: 26,
  fourWeekly: 13,
  twiceMonthly: 24,
  monthly: 12,
};

/** The days that share one salary share a key. Null if the job had none then. */
export function salaryKeyOf(job: Job, date: LocalDate): string | null {
  const { rateType, fixedPeriod, weekStartsOn } = inForce(job.rules, date);
  if (rateType !== 'fixed') {
    return null;
  }
  if (job.paySchedule) {
    return payPeriodOf(job.paySchedule, date).from;
  }
  return fixedPeriod === 'month'
    ? date.slice(0, 7)
    : String(firstDayOfWeek(dayNumberOf(date), weekStartsOn));
}

/** The pay period that a salaried day is paid in, or else its week or month. */
export function salaryPeriodOf(job: Job, date: LocalDate): DateRange {
  const { fixedPeriod, weekStartsOn } = inForce(job.rules, date);
  return job.paySchedule
    ? payPeriodOf(job.paySchedule, date)
    : periodOf(fixedPeriod, date, weekStartsOn);
}

/** The salary for that period. A change within it counts by calendar days. */
export function periodSalaryOf(job: Job, date: LocalDate): number {
  const key = salaryKeyOf(job, date);
  const period = salaryPeriodOf(job, date);
  const parts = splitAtRuleChanges(job, period).filter(
    ({ from }) => salaryKeyOf(job, from) === key,
  );
  return sumOf(parts, part => {
    const { fixedAmount, fixedPeriod } = inForce(job.rules, part.from);
    const paidEvery = job.paySchedule?.frequency ?? fixedPeriod;
    const amount =
      (fixedAmount ?? 0) *
      (TIMES_A_YEAR[fixedPeriod] / TIMES_A_YEAR[paidEvery]);
    return amount * (dayCountOf(part) / dayCountOf(period));
  });
}

function dayCountOf({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}
