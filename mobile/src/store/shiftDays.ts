import { addDays, datesIn, localDateOf } from '@shiftworth/pay';
import {
  findShiftProblem,
  LONGEST_SHIFT_MS,
  type DateRange,
  type Instant,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import type { Draft } from './core/draft';
import type { Slot, SlotReader } from './core/slot';
import { ShiftRefusal } from './ShiftRefusal';
import { openShiftSlot, shiftDaySlot, shiftIndexSlot } from './slots';

export function storageDayOf(instant: Instant): LocalDate {
  return localDateOf(instant, 'UTC');
}

/** The storage days on which a shift that overlaps this one could start. */
export function daysAround({ start }: Shift): LocalDate[] {
  return datesIn({
    from: storageDayOf(start - LONGEST_SHIFT_MS),
    to: storageDayOf(start + LONGEST_SHIFT_MS),
  });
}

/** The slots that hold every shift of these local days, whatever its time zone. */
export function shiftSlotsFor({ from, to }: DateRange): Slot<Shift[]>[] {
  return datesIn({ from: addDays(from, -1), to: addDays(to, 1) }).map(
    shiftDaySlot,
  );
}

/** Throws a `ShiftRefusal` if the shift breaks a rule, by itself or beside the stored ones. */
export async function checkShift(
  reader: SlotReader,
  shift: Shift,
  now: Instant,
): Promise<void> {
  const finished = (
    await reader.readAll(daysAround(shift).map(shiftDaySlot))
  ).flat();
  const open = await reader.read(openShiftSlot);
  const problem = findShiftProblem(
    shift,
    open ? [...finished, open] : finished,
    now,
  );
  if (problem) {
    throw new ShiftRefusal(problem);
  }
}

/** With `fileShifts`, the only way a new or edited shift gets into storage. */
export async function fileShift(
  draft: Draft,
  shift: Shift,
  now: Instant,
): Promise<void> {
  await checkShift(draft, shift, now);
  await addToDays(draft, [shift]);
}

/** Files many new shifts under the same rules, without a read and a write for each. */
export async function fileShifts(
  draft: Draft,
  shifts: Shift[],
  now: Instant,
): Promise<void> {
  const open = await draft.read(openShiftSlot);
  const added = new Set(shifts);
  const inOrder = (await readAllShifts(draft))
    .concat(shifts)
    .sort((a, b) => a.start - b.start);
  for (const ofJob of grouped(inOrder, ({ jobId }) => jobId).values()) {
    ofJob.forEach((shift, at) => {
      // In order of start, any overlap shows between two that are next to each other.
      const neighbours = [ofJob[at - 1], ofJob[at + 1], open].flatMap(
        other => other ?? [],
      );
      const problem =
        added.has(shift) && findShiftProblem(shift, neighbours, now);
      if (problem) {
        throw new ShiftRefusal(problem);
      }
    });
  }
  await addToDays(draft, shifts);
}

/** Takes a finished shift out of storage. Does nothing if it is not there. */
export function unfileShift(draft: Draft, shift: Shift): Promise<void> {
  return unfileShifts(draft, [shift]);
}

export async function unfileShifts(
  draft: Draft,
  shifts: Shift[],
): Promise<void> {
  const ids = new Set(shifts.map(({ id }) => id));
  const slots = [...byStorageDay(shifts).keys()].map(shiftDaySlot);
  const stored = await draft.readAll(slots);
  const removed = stored.flat().filter(({ id }) => ids.has(id));
  if (removed.length === 0) {
    return;
  }
  slots.forEach((slot, at) =>
    draft.write(
      slot,
      (stored[at] ?? []).filter(({ id }) => !ids.has(id)),
    ),
  );
  await draft.update(shiftIndexSlot, ({ days, countByJob }) => ({
    days,
    countByJob: recounted(countByJob, removed, -1),
  }));
}

export async function readAllShifts(reader: SlotReader): Promise<Shift[]> {
  const { days } = await reader.read(shiftIndexSlot);
  return days
    ? (await reader.readAll(datesIn(days).map(shiftDaySlot))).flat()
    : [];
}

/** For shifts that have been checked already, as a restored backup's have. */
export async function replaceAllShifts(
  draft: Draft,
  shifts: Shift[],
): Promise<void> {
  for (const { start } of await readAllShifts(draft)) {
    draft.write(shiftDaySlot(storageDayOf(start)), []);
  }
  draft.write(shiftIndexSlot, shiftIndexSlot.empty);
  await addToDays(draft, shifts);
}

export function byStorageDay(shifts: Shift[]): Map<LocalDate, Shift[]> {
  return grouped(shifts, ({ start }) => storageDayOf(start));
}

async function addToDays(draft: Draft, shifts: Shift[]): Promise<void> {
  const byDay = [...byStorageDay(shifts)];
  const dates = byDay.map(([day]) => day);
  const stored = await draft.readAll(dates.map(shiftDaySlot));
  byDay.forEach(([day, added], at) =>
    draft.write(shiftDaySlot(day), (stored[at] ?? []).concat(added)),
  );
  await draft.update(shiftIndexSlot, ({ days, countByJob }) => {
    const sorted = dates.concat(days ? [days.from, days.to] : []).sort();
    const [from, to] = [sorted[0], sorted[sorted.length - 1]];
    return {
      days: from && to ? { from, to } : null,
      countByJob: recounted(countByJob, shifts, 1),
    };
  });
}

function recounted(
  countByJob: Record<string, number>,
  shifts: Shift[],
  step: 1 | -1,
) {
  const counts = { ...countByJob };
  for (const { jobId } of shifts) {
    counts[jobId] = (counts[jobId] ?? 0) + step;
  }
  return counts;
}

function grouped(shifts: Shift[], keyOf: (shift: Shift) => string) {
  const groups = new Map<string, Shift[]>();
  for (const shift of shifts) {
    const key = keyOf(shift);
    const group = groups.get(key) ?? [];
    group.push(shift);
    groups.set(key, group);
  }
  return groups;
}
