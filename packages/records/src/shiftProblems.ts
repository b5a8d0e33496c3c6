import { fitsIn, LIMITS, type Instant } from './fields';
import type { Shift } from './shift';

export type ShiftProblem =
  | { code: 'endNotAfterStart' | 'shiftTooLong' | 'noteTooLong' }
  | {
      code: 'breakEndNotAfterStart' | 'breakOutsideShift' | 'breaksOverlap';
      breakId: string;
    }
  | { code: 'overlap'; other: Shift };

export const LONGEST_SHIFT_MS = LIMITS.shiftHours * 3_600_000;

/** The first rule that a shift breaks. Every way of saving a shift asks here. */
export function findShiftProblem(
  shift: Shift,
  neighbours: Shift[],
  now: Instant,
): ShiftProblem | undefined {
  if (shift.end !== null && shift.end <= shift.start) {
    return { code: 'endNotAfterStart' };
  }
  if (shift.end !== null && shift.end - shift.start > LONGEST_SHIFT_MS) {
    return { code: 'shiftTooLong' };
  }
  if (!fitsIn(LIMITS.noteLength)(shift.note)) {
    return { code: 'noteTooLong' };
  }
  return findBreakProblem(shift) ?? findOverlap(shift, neighbours, now);
}

function findBreakProblem(shift: Shift): ShiftProblem | undefined {
  let previousEnd = shift.start;
  for (const pause of [...shift.breaks].sort((a, b) => a.start - b.start)) {
    const end = pause.end ?? Infinity;
    if (end <= pause.start) {
      return { code: 'breakEndNotAfterStart', breakId: pause.id };
    }
    if (pause.start < shift.start || end > (shift.end ?? Infinity)) {
      return { code: 'breakOutsideShift', breakId: pause.id };
    }
    if (pause.start < previousEnd) {
      return { code: 'breaksOverlap', breakId: pause.id };
    }
    previousEnd = end;
  }
  return undefined;
}

function findOverlap(
  shift: Shift,
  neighbours: Shift[],
  now: Instant,
): ShiftProblem | undefined {
  const other = neighbours.find(
    neighbour =>
      neighbour.id !== shift.id && shiftsOverlap(shift, neighbour, now),
  );
  return other && { code: 'overlap', other };
}

/** Shifts of different jobs never do, nor shifts that only touch. */
export function shiftsOverlap(one: Shift, other: Shift, now: Instant): boolean {
  // An open shift reaches up to now, and takes up its first moment from the outset.
  const endOf = ({ start, end }: Shift) => end ?? Math.max(now, start + 1);
  return (
    one.jobId === other.jobId &&
    one.start < endOf(other) &&
    other.start < endOf(one)
  );
}
