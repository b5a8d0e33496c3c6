import { addDays, datesIn } from '@shiftworth/pay';
import type { DateRange, Instant, Shift } from '@shiftworth/records';
import { checkShift, checkShifts } from './checkShift';
import type { Draft } from './core/draft';
import type { Slot, SlotReader } from './core/slot';
import { shiftDaySlot, shiftIndexSlot } from './slots';
import { byStorageDay } from './storageDays';

/** The slots that hold every shift of these local days, whatever its time zone. */
export function shiftSlotsFor({ from, to }: DateRange): Slot<Shift[]>[] {
  return datesIn({ from: addDays(from, -1), to: addDays(to, 1) }).map(
    shiftDaySlot,
  );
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
  await checkShifts(draft, shifts, await readAllShifts(draft), now);
  await addToDays(draft, shifts);
}

/** Takes finished shifts out of storage. Resolves to whether any of them was there. */
export async function unfileShifts(
  draft: Draft,
  shifts: Shift[],
): Promise<boolean> {
  const ids = new Set(shifts.map(({ id }) => id));
  const slots = [...byStorageDay(shifts).keys()].map(shiftDaySlot);
  const stored = await draft.readAll(slots);
  const removed = stored.flat().filter(({ id }) => ids.has(id));
  if (removed.length === 0) {
    return false;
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
  return true;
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
  for (const day of byStorageDay(await readAllShifts(draft)).keys()) {
    draft.write(shiftDaySlot(day), []);
  }
  draft.write(shiftIndexSlot, shiftIndexSlot.empty);
  await addToDays(draft, shifts);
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
