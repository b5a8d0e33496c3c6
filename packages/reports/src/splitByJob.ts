import { totalsOf, type PricedShift, type Totals } from '@shiftworth/pay';
import type { Job } from '@shiftworth/records';

/** The totals of each job that has a shift, highest pay first. */
export function splitByJob(
  jobs: readonly Job[],
  priced: readonly PricedShift[],
): { job: Job; totals: Totals }[] {
  return jobs
    .map(job => ({
      job,
      totals: totalsOf(priced.filter(({ shift }) => shift.jobId === job.id)),
    }))
    .filter(({ totals }) => totals.shifts > 0)
    .sort((a, b) => b.totals.pay - a.totals.pay);
}
