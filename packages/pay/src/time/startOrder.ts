import type { Job, Shift } from '@shiftworth/records';

/** Ids break a tie, so the order never depends on the input's. */
export function startOrder(a: Shift, b: Shift): number {
  return a.start - b.start || Number(a.id > b.id) - Number(a.id < b.id);
}

export function shiftsInOrder(job: Job, shifts: readonly Shift[]): Shift[] {
  return shifts.filter(({ jobId }) => jobId === job.id).sort(startOrder);
}
