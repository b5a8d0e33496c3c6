import { isAbsence, type Job } from '@shiftworth/records';
import { MINUTE } from '../calendar/units';
import { flatLine } from '../payLine';
import type { PricedShift } from '../pricedShift';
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

/** Leave and sickness take a share too, in place of their own pay. */
function shareOut({ salary, shifts }: SalaryPeriod): PricedShift[] {
  const totalMin = sumOf(shifts, paidMinOf);
  return shifts.map(priced => {
    const { type } = priced.shift;
    const kind = isAbsence(type) ? type : 'salary';
    const paidMin = paidMinOf(priced);
    const share = totalMin > 0 ? paidMin / totalMin : 1 / shifts.length;
    const lines = [
      flatLine(kind, paidMin * MINUTE, salary * share),
      ...priced.lines.filter(line => line.kind !== kind),
    ];
    return { ...priced, pay: sumOf(lines, line => line.amount), lines };
  });
}

function paidMinOf({ workedMin, leaveMin, sickMin }: PricedShift): number {
  return workedMin + leaveMin + sickMin;
}
