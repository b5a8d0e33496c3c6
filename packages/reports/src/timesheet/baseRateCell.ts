import type { PricedShift } from '@shiftworth/pay';
import { rateAmountOn, type Job } from '@shiftworth/records';
import { isSalaryShare } from '../isSalaryShare';
import { BLANK, rateCell, textCell } from './cells';
import type { Cell, Wording } from './timesheet';

/** The rate before any multiplier. A share of a salary is no rate, so it is named. */
export function baseRateCell(
  { lines: [line], shift, date }: PricedShift,
  job: Job | undefined,
  { lineName }: Wording,
): Cell {
  if (!line || !job) {
    return BLANK;
  }
  if (isSalaryShare(line, job, date)) {
    return textCell(lineName({ ...line, kind: 'salary' }));
  }
  // Overtime on an average base is no plain multiple of the shift's rate.
  if (line.multiplier !== null) {
    return rateCell(rateAmountOn(job, shift.rateId, date));
  }
  return rateCell(line.rate ?? line.amount);
}
