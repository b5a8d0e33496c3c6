import type { Job } from '@shiftworth/records';
import { MINUTE } from '../calendar/units';
import { flatLine } from '../payLine';
import { amountsOf, type PricedShift } from '../pricedShift';
import { sumOf } from '../sumOf';
import { periodSalaryOf, salaryKeyOf } from './salaryPeriod';

interface SalaryPeriod {
  salary: number;
  shifts: PricedShift[];
}

/** Swaps the salary earned by the hour for a share of the period's whole salary. */
export function spreadSalary(job: Job, priced: PricedShift[]): PricedShift[] {
  const unsalaried: PricedShift[] = [];
  const periods = new Map<string, SalaryPeriod>();
  for (const shift of priced) {
    const key = salaryKeyOf(job, shift.date);
    if (key === null) {
      unsalaried.push(shift);
    } else {
      const period = periods.get(key) ?? {
        salary: periodSalaryOf(job, shift.date),
        shifts: [],
      };
      period.shifts.push(shift);
      periods.set(key, period);
    }
  }
  return unsalaried.concat([...periods.values()].flatMap(shareOut));
}

function shareOut({ salary, shifts }: SalaryPeriod): PricedShift[] {
  const totalMin = sumOf(shifts, ({ workedMin }) => workedMin);
  return shifts.map(shift => {
    const share = totalMin > 0 ? shift.workedMin / totalMin : 1 / shifts.length;
    const lines = [
      flatLine('salary', shift.workedMin * MINUTE, salary * share),
      ...shift.lines.filter(({ kind }) => kind !== 'salary'),
    ];
    return { ...shift, pay: amountsOf(lines).pay, lines };
  });
}
