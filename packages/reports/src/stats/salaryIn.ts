import { sumOf, type PricedShift } from '@shiftworth/pay';
import { jobOf, type Job } from '@shiftworth/records';
import { isSalaryShare } from '../isSalaryShare';

/** The part of the shifts' pay that is a fixed salary. */
export function salaryIn(
  jobs: readonly Job[],
  priced: readonly PricedShift[],
): number {
  const shares = priced.flatMap(({ shift, date, lines }) => {
    const job = jobOf(jobs, shift.jobId);
    return lines.filter(line => job && isSalaryShare(line, job, date));
  });
  return sumOf(shares, line => line.amount);
}
