import type { DateRange, Job } from '@shiftworth/records';
import { MINUTE } from '../calendar/units';
import { flatLine } from '../payLine';
import { amountsOf, type PricedShift } from '../pricedShift';
import { sumOf } from '../sumOf';
import { salaryFor, salaryPeriodOf } from './salaryPeriod';

interface SalaryGroup {
  /** Null for the shifts that earn no salary. */
  period: DateRange | null;
  shifts: PricedShift[];
}

/** Swaps the salary earned by the hour for a share of the period's whole salary. */
export function spreadSalary(job: Job, priced: PricedShift[]): PricedShift[] {
  return groupByPeriod(job, priced).flatMap(({ period, shifts }) =>
    period ? shareOut(salaryFor(job, period), shifts) : shifts,
  );
}

function groupByPeriod(job: Job, priced: PricedShift[]): SalaryGroup[] {
  const groups = new Map<string | null, SalaryGroup>();
  for (const shift of priced) {
    const period = salaryPeriodOf(job, shift.date);
    const key = period && `${period.from}/${period.to}`;
    const group = groups.get(key) ?? { period, shifts: [] };
    group.shifts.push(shift);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function shareOut(salary: number, shifts: PricedShift[]): PricedShift[] {
  const totalMin = sumOf(shifts, ({ workedMin }) => workedMin);
  return shifts.map(shift => {
    const share = totalMin > 0 ? shift.workedMin / totalMin : 1 / shifts.length;
    const lines = [
      flatLine('salary', shift.workedMin * MINUTE, salary * share),
      ...shift.lines.filter(({ kind }) => kind !== 'salary'),
    ];
    return { ...shift, ...amountsOf(lines), lines };
  });
}
