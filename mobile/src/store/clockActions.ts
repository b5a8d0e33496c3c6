import { v4 as newId } from 'uuid';
import {
  openBreakOf,
  type Break,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import { checkShift, latestEndOf } from './checkShift';
import type { RecordStore } from './core/recordStore';
import {
  begin,
  finish,
  momentIn,
  notAfter,
  reviseOpenShift,
} from './openShift';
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
    await begin(draft, store.clock, {
      ...details,
      jobId,
      start: notAfter(now, at ?? now),
    });
  });
}

export function moveClockIn(store: RecordStore, at: Instant) {
  return store.change(async draft => {
    const open = await draft.read(openShiftSlot);
    if (open) {
      const now = store.clock.now();
      const moved = { ...open, start: notAfter(now, at), updatedAt: now };
      await checkShift(draft, moved, latestEndOf(open, now));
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
    return (
      open && finish(draft, { ...open, ...details }, store.clock.now(), at)
    );
  });
}

/** Ends an on-call shift and starts a call-out in the same instant, or the other way round. */
export function setCalledIn(
  store: RecordStore,
  details: ShiftDetails,
  calledIn: boolean,
) {
  return store.change(async draft => {
    const open = await draft.read(openShiftSlot);
    const type = calledIn ? 'normal' : 'oncall';
    if (open && open.type !== type) {
      const { jobId, rateId, end } = await finish(
        draft,
        { ...open, ...details },
        store.clock.now(),
      );
      await begin(draft, store.clock, {
        jobId,
        rateId,
        type,
        note: '',
        start: end,
        calledIn,
      });
    }
  });
}

export function setBreakPaid(store: RecordStore, paid: boolean) {
  return reviseOpenShift(store, ({ breaks }) => ({
    breaks: breaks.map(pause =>
      pause.end === null ? { ...pause, paid } : pause,
    ),
  }));
}

export function discardOpenShift(store: RecordStore) {
  return store.change(draft => draft.write(openShiftSlot, null));
}

/** A break that ends the moment it began is dropped. */
function withBreakEnded(breaks: Break[], end: Instant): Break[] {
  return breaks
    .map(pause => ({ ...pause, end: pause.end ?? end }))
    .filter(pause => pause.end !== pause.start);
}
