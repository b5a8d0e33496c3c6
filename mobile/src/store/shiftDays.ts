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

function storageDayOf(instant: Instant): LocalDate {
  return localDateOf(instant, 'UTC');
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
  const daysInReach = datesIn({
    from: storageDayOf(shift.start - LONGEST_SHIFT_MS),
    to: storageDayOf(shift.start + LONGEST_SHIFT_MS),
  });
  const finished = (await reader.readAll(daysInReach.map(shiftDaySlot))).flat();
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

/** The one way a new or edited shift gets into storage. */
export async function fileShift(
  draft: Draft,
  shift: Shift,
  now: Instant,
): Promise<void> {
  await checkShift(draft, shift, now);
  const day = storageDayOf(shift.start);
  await draft.update(shiftDaySlot(day), shifts => [...shifts, shift]);
  await draft.update(shiftIndexSlot, ({ days, countByJob }) => ({
    days: {
      from: days && days.from < day ? days.from : day,
      to: days && days.to > day ? days.to : day,
    },
    countByJob: {
      ...countByJob,
      [shift.jobId]: (countByJob[shift.jobId] ?? 0) + 1,
    },
  }));
}

/** Takes a finished shift out of storage. Does nothing if it is not there. */
export async function unfileShift(draft: Draft, shift: Shift): Promise<void> {
  const slot = shiftDaySlot(storageDayOf(shift.start));
  const shifts = await draft.read(slot);
  const stored = shifts.find(({ id }) => id === shift.id);
  if (!stored) {
    return;
  }
  draft.write(
    slot,
    shifts.filter(other => other !== stored),
  );
  await draft.update(shiftIndexSlot, ({ days, countByJob }) => ({
    days,
    countByJob: {
      ...countByJob,
      [stored.jobId]: (countByJob[stored.jobId] ?? 1) - 1,
    },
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
  const byDay = new Map<LocalDate, Shift[]>();
  const countByJob: Record<string, number> = {};
  for (const shift of shifts) {
    const day = storageDayOf(shift.start);
    byDay.set(day, [...(byDay.get(day) ?? []), shift]);
    countByJob[shift.jobId] = (countByJob[shift.jobId] ?? 0) + 1;
  }
  byDay.forEach((ofDay, day) => draft.write(shiftDaySlot(day), ofDay));
  const dates = [...byDay.keys()].sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  draft.write(shiftIndexSlot, {
    days: from && to ? { from, to } : null,
    countByJob,
  });
}
