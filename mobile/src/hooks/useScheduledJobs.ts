import type { Job, PaySchedule } from '@shiftworth/records';
import { jobsSlot } from '../store/slots';
import { useSlot } from './useSlot';

export type ScheduledJob = Job & { paySchedule: PaySchedule };

/** The jobs that have pay periods. */
export function useScheduledJobs(): ScheduledJob[] {
  return useSlot(jobsSlot).filter(
    (job): job is ScheduledJob => job.paySchedule !== null,
  );
}
