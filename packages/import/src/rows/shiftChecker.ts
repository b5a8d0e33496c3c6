import {
  findShiftProblem,
  type FinishedShift,
  type Shift,
} from '@shiftworth/records';
import type { ImportContext, SkipReason } from '../types';

/**
 * Gives the function that checks shifts, which must come oldest first. Each can
 * then only meet the last one taken and the next one stored, so the work is linear.
 */
export function shiftChecker(
  stored: Shift[],
  { now, latestStart = Infinity }: ImportContext,
) {
  // Under any job, since an earlier import may have been pointed at another.
  const storedTimes = new Set(stored.map(timesOf));
  const lastTaken = new Map<string, Shift>();
  const newestFirst = new Map<string, Shift[]>();
  for (const shift of [...stored].sort((a, b) => b.start - a.start)) {
    const ofJob = newestFirst.get(shift.jobId) ?? [];
    ofJob.push(shift);
    newestFirst.set(shift.jobId, ofJob);
  }

  function nextStored({ jobId, start }: Shift): Shift | undefined {
    const ofJob = newestFirst.get(jobId) ?? [];
    let next = ofJob[ofJob.length - 1];
    while (next && next.start < start && (next.end ?? now) <= start) {
      ofJob.pop();
      next = ofJob[ofJob.length - 1];
    }
    return next;
  }

  return (shift: FinishedShift): SkipReason | undefined => {
    if (storedTimes.has(timesOf(shift))) {
      return 'alreadyStored';
    }
    if (shift.start > latestStart) {
      return 'inFuture';
    }
    const last = lastTaken.get(shift.jobId);
    if (last?.start === shift.start && last.end === shift.end) {
      return 'duplicate';
    }
    const neighbours = [last, nextStored(shift)].filter(
      other => other !== undefined,
    );
    const problem = findShiftProblem(shift, neighbours, now);
    if (!problem) {
      lastTaken.set(shift.jobId, shift);
    }
    return problem?.code;
  };
}

function timesOf({ start, end }: Shift): string {
  return `${start} ${end}`;
}
