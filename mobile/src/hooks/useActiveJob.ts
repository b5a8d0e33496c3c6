import { jobOf, type Job } from '@shiftworth/records';
import { activeJobIdSlot, jobsSlot, openShiftSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** The jobs that are not archived. */
export function useCurrentJobs(): Job[] {
  return useSlot(jobsSlot).filter(({ archived }) => !archived);
}

/** The job on the clock, else the one chosen on Today, else the first. */
export function useActiveJob(): Job | undefined {
  const jobs = useCurrentJobs();
  const chosenId = useSlot(activeJobIdSlot);
  const activeId = useSlot(openShiftSlot)?.jobId ?? chosenId;
  return jobOf(jobs, activeId) ?? jobs[0];
}
