import type { Job } from '@shiftworth/records';
import { activeJobIdSlot, jobsSlot, openShiftSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** The job on the clock, else the one chosen on Today, else the first that is not archived. */
export function useActiveJob(): Job | undefined {
  const jobs = useSlot(jobsSlot).filter(({ archived }) => !archived);
  const chosenId = useSlot(activeJobIdSlot);
  const activeId = useSlot(openShiftSlot)?.jobId ?? chosenId;
  return jobs.find(({ id }) => id === activeId) ?? jobs[0];
}
