import {
  findShiftProblem,
  LONGEST_SHIFT_MS,
  shiftsOverlap,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import { hasRate, type RateReference } from './canBePriced';
import type { SlotReader } from './core/slot';
import { groupBy } from './groupBy';
import { ShiftRefusal } from './ShiftRefusal';
import { jobsSlot, openShiftSlot, shiftDaySlot } from './slots';
import { daysAround } from './storageDays';

/** Throws if the shift breaks a rule, by itself or beside the stored ones. */
export async function checkShift(
  reader: SlotReader,
  shift: Shift,
  now: Instant,
): Promise<void> {
  await requireRates(reader, [shift]);
  checkBesideOpen(shift, await reader.read(openShiftSlot), now);
  const { start, end } = shift;
  const days = daysAround({ start, end: end ?? Math.max(start, now) });
  const finished = await reader.readAll(days.map(shiftDaySlot));
  refuseOverlap(shift, finished.flat(), now);
}

/** Checks many new shifts against each other and all the `stored` ones, without a read for each. */
export async function checkShifts(
  reader: SlotReader,
  shifts: Shift[],
  stored: Shift[],
  now: Instant,
): Promise<void> {
  await requireRates(reader, shifts);
  const open = await reader.read(openShiftSlot);
  const added = new Set(shifts);
  const inOrder = stored.concat(shifts).sort((a, b) => a.start - b.start);
  for (const ofJob of groupBy(inOrder, ({ jobId }) => jobId).values()) {
    ofJob.forEach((shift, at) => {
      if (added.has(shift)) {
        checkBesideOpen(shift, open, now);
        // In order of start, any overlap shows between two that are next to each other.
        const neighbours = [ofJob[at - 1], ofJob[at + 1]];
        refuseOverlap(
          shift,
          neighbours.flatMap(other => other ?? []),
          now,
        );
      }
    });
  }
}

/** An Undo or a Save can come after a deletion or a restore has taken the job or its rate. */
export async function requireRates(
  reader: SlotReader,
  records: RateReference[],
): Promise<void> {
  const jobs = await reader.read(jobsSlot);
  if (!records.every(record => hasRate(jobs, record))) {
    throw new Failure('failures.jobGone');
  }
}

/** Checks the shift's own rules, and that it stays clear of the open shift. */
export function checkBesideOpen(
  shift: Shift,
  open: Shift | null,
  now: Instant,
): void {
  const problem = findProblemBeside(shift, [], open, now);
  if (problem) {
    throw new ShiftRefusal(problem);
  }
}

export function findProblemBeside(
  shift: Shift,
  finished: Shift[],
  open: Shift | null,
  now: Instant,
) {
  return open
    ? findShiftProblem(shift, [...finished, open], latestEndOf(open, now))
    : findShiftProblem(shift, finished, now);
}

export function refuseOverlap(
  shift: Shift,
  others: Shift[],
  now: Instant,
): void {
  const other = others.find(one => shiftsOverlap(shift, one, now));
  if (other) {
    throw new ShiftRefusal({ code: 'overlap', other });
  }
}

/** A shift left open for days still has to end within the longest shift, so it leaves the later days free. */
export function latestEndOf(open: Shift, now: Instant): Instant {
  return Math.min(now, open.start + LONGEST_SHIFT_MS);
}
