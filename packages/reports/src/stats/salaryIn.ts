import type { PricedShift } from '@shiftworth/pay';
import type { Job } from '@shiftworth/records';
import { isSalaryShare } from '../isSalaryShare';

/** The part of the shifts' pay that is a fixed salary. */
export function salaryIn(
  jobs: readonly Job[],
  priced: readonly PricedShift[],
): number {
  return priced
    .flatMap(({ shift, date, lines }) => {
      const job = jobs.find(({ id }) => id === shift.jobId);
      return lines.filter(line => job && isSalaryShare(line, job, date));
    })
    .reduce((sum, { amount }) => sum + amount, 0);
}
