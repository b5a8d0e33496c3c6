import { v4 as newId } from 'uuid';
import {
  findShiftProblem,
  openBreakOf,
  wholeSecond,
  type Break,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { RecordStore } from './core/recordStore';
import { checkShift, fileShift } from './shiftDays';
import { ShiftRefusal } from './ShiftRefusal';
import { openShiftSlot } from './slots';

// Repeating an action changes nothing, which is what makes a double tap harmless.
// `at` backdates an action; without it, it happens now.

export type ShiftDetails = Pick<Shift, 'rateId' | 'type' | 'note'>;

export function clockIn(
  store: RecordStore,
  jobId: string,
  details: ShiftDetails,
  at?: Instant,
) {
  return store.change(async draft => {
    if (await draft.read(openShiftSlot)) {
      return;
    }
    const now = store.clock.now();
    const shift: Shift = {
      ...details,
      id: newId(),
      jobId,
      start: notAfter(now, at ?? now),
      end: null,
      zone: store.clock.zone(),
      breaks: [],
      updatedAt: now,
    };
    await checkShift(draft, shift, now);
    draft.write(openShiftSlot, shift);
  });
}

export function moveClockIn(store: RecordStore, at: Instant) {
  return store.change(async draft => {
    const open = await draft.read(openShiftSlot);
    if (open) {
      const now = store.clock.now();
      const moved = { ...open, start: notAfter(now, at), updatedAt: now };
      await checkShift(draft, moved, now);
      draft.write(openShiftSlot, moved);
    }
  });
}

/** During a break, `at` moves that break's start. */
export function startBreak(store: RecordStore, at?: Instant) {
  return reviseOpenShift(store, (shift, now) => {
    const running = openBreakOf(shift);
    const start = momentIn(shift, now, at);
    if (!running) {
      return { breaks: [...shift.breaks, { id: newId(), start, end: null }] };
    }
    const moved = at === undefined ? running : { ...running, start };
    return {
      breaks: shift.breaks.map(pause => (pause === running ? moved : pause)),
    };
  });
}

export function endBreak(store: RecordStore, at?: Instant) {
  return reviseOpenShift(store, (shift, now) => ({
    breaks: withBreakEnded(shift.breaks, momentIn(shift, now, at)),
  }));
}

export function describeOpenShift(
  store: RecordStore,
  details: Partial<ShiftDetails>,
) {
  return reviseOpenShift(store, () => details);
}

/** Resolves to the finished shift, or to null when none was open. */
export function clockOut(
  store: RecordStore,
  details: ShiftDetails,
  at?: Instant,
) {
  return store.change(async draft => {
    const open = await draft.read(openShiftSlot);
    if (!open) {
      return null;
    }
    const now = store.clock.now();
    const end = momentIn(open, now, at);
    const begun = open.breaks.filter(
      pause => pause.end !== null || pause.start < end,
    );
    const breaks = withBreakEnded(begun, end);
    const finished: Shift = {
      ...open,
      ...details,
      end,
      breaks,
      updatedAt: now,
    };
    draft.write(openShiftSlot, null);
    await fileShift(draft, finished, now);
    return finished;
  });
}

export function discardOpenShift(store: RecordStore) {
  return store.change(draft => draft.write(openShiftSlot, null));
}

function reviseOpenShift(
  store: RecordStore,
  revise: (shift: Shift, now: Instant) => Partial<Shift>,
) {
  return store.change(async draft => {
    const open = await draft.read(openShiftSlot);
    if (!open) {
      return;
    }
    const now = store.clock.now();
    const revised = { ...open, ...revise(open, now), updatedAt: now };
    const problem = findShiftProblem(revised, [], now);
    if (problem) {
      throw new ShiftRefusal(problem);
    }
    draft.write(openShiftSlot, revised);
  });
}

function notAfter(now: Instant, at: Instant): Instant {
  if (at > now) {
    throw new Failure('validation.inFuture');
  }
  return wholeSecond(at);
}

/** "Now" never falls before what the shift already holds, even if the clock was set back. */
function momentIn(
  shift: Shift,
  now: Instant,
  at: Instant | undefined,
): Instant {
  return at === undefined
    ? Math.max(
        wholeSecond(now),
        shift.start,
        ...shift.breaks.map(({ start, end }) => end ?? start),
      )
    : notAfter(now, at);
}

/** A break that ends the moment it began is dropped. */
function withBreakEnded(breaks: Break[], end: Instant): Break[] {
  return breaks
    .map(pause => (pause.end === null ? { ...pause, end } : pause))
    .filter(pause => pause.end !== pause.start);
}
