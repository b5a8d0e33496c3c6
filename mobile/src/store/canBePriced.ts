import { isTimeZone } from '@shiftworth/pay';
import type { Job, Shift } from '@shiftworth/records';

export type RateReference = Pick<Shift, 'jobId' | 'rateId'>;

export function hasRate(
  jobs: Job[],
  { jobId, rateId }: RateReference,
): boolean {
  return jobs.some(
    job => job.id === jobId && job.rates.some(({ id }) => id === rateId),
  );
}

export function canBePriced(jobs: Job[], shifts: Shift[]): boolean {
  return shifts.every(shift => hasRate(jobs, shift) && isTimeZone(shift.zone));
}
