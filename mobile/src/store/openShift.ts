import { v4 as newId } from 'uuid';
import { localDateOf } from '@shiftworth/pay';
import {
  inForce,
  wholeSecond,
  withAutomaticBreak,
  type FinishedShift,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { Clock } from '../services/clock';
import { checkBesideOpen, checkShift, requireRates } from './checkShift';
import type { Draft } from './core/draft';
import type { RecordStore } from './core/recordStore';
import { takeOverPlans } from './planned/plannedDays';
import { fileShift } from './shiftDays';
import { jobsSlot, openShiftSlot } from './slots';

// The steps that the clock actions are made of.

type Opening = Omit<Shift, 'id' | 'end' | 'zone' | 'breaks' | 'updatedAt'>;

export async function begin(
  draft: Draft,
  clock: Clock,
  opening: Opening,
): Promise<void> {
  const now = clock.now();
  const shift = {
    ...opening,
    id: newId(),
    end: null,
    zone: clock.zone(),
    breaks: [],
    updatedAt: now,
  };
  await checkShift(draft, shift, now);
  draft.write(openShiftSlot, shift);
}

export async function finish(
  draft: Draft,
  open: Shift,
  now: Instant,
  at?: Instant,
): Promise<FinishedShift> {
  const end = momentIn(open, now, at);
  // An end that is set earlier cuts off the breaks that were tapped after it.
  const breaks = open.breaks
    .filter(({ start }) => start < end)
    .map(pause => ({ ...pause, end: Math.min(pause.end ?? end, end) }));
  const clocked = {
    ...open,
    end,
    breaks,
    updatedAt: now,
  };

  const job = (await draft.read(jobsSlot)).find(({ id }) => id === open.jobId);
  const rules = job && inForce(job.rules, localDateOf(open.start, open.zone));
  const finished = withAutomaticBreak(
    clocked,
    rules?.autoBreak ?? null,
    newId(),
  );

  draft.write(openShiftSlot, null);
  await fileShift(draft, finished, now);
  await takeOverPlans(draft, [finished], now);
  return finished;
}

export function reviseOpenShift(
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
    await requireRates(draft, [revised]);
    checkBesideOpen(revised, null, now);
    draft.write(openShiftSlot, revised);
  });
}

export function notAfter(now: Instant, at: Instant): Instant {
  if (at > now) {
    throw new Failure('validation.inFuture');
  }
  return wholeSecond(at);
}

/** "Now" never falls before what the shift already holds, even if the clock was set back. */
export function momentIn(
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
