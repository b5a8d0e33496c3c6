import type { Instant } from './fields';
import { isAbsence, type Shift } from './shift';

const EARLIEST_ARRIVAL_MS = 3 * 3_600_000;

/** Whether clocking in to its job at this moment means working this planned shift. */
export function isDueAt({ start, end, type }: Shift, moment: Instant): boolean {
  return (
    !isAbsence(type) &&
    start - EARLIEST_ARRIVAL_MS <= moment &&
    moment < (end ?? start)
  );
}

/** The planned shift that is being worked. */
export function planOf(
  openShift: Shift,
  planned: readonly Shift[],
): Shift | undefined {
  return planned.find(
    plan => plan.jobId === openShift.jobId && isDueAt(plan, openShift.start),
  );
}
