import { isWithin } from '@shiftworth/pay';
import {
  restOfPlan,
  shiftsOverlap,
  type Instant,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import { checkShift, refuseOverlap } from '../checkShift';
import type { Draft } from '../core/draft';
import type { SlotReader } from '../core/slot';
import {
  byStorageDay,
  daysAround,
  rangeAround,
  storageDayOf,
} from '../storageDays';
import { plannedDaySlot, plannedDaysSlot } from './plannedSlots';

/** Throws a `ShiftRefusal` if the shift breaks a rule beside the worked or the planned ones. */
export async function planShift(
  draft: Draft,
  shift: Shift,
  now: Instant,
): Promise<void> {
  await checkShift(draft, shift, now);
  const planned = await draft.readAll(daysAround(shift).map(plannedDaySlot));
  refuseOverlap(shift, planned.flat(), now);
  await filePlan(draft, shift);
}

/** Resolves to whether the shift was there. */
export async function unplanShift(
  draft: Draft,
  { id, start }: Shift,
): Promise<boolean> {
  const day = storageDayOf(start);
  const isThere = (await draft.read(plannedDaySlot(day))).some(
    shift => shift.id === id,
  );
  if (isThere) {
    await reviseDay(draft, day, shifts =>
      shifts.filter(shift => shift.id !== id),
    );
  }
  return isThere;
}

export async function unplanWhere(
  draft: Draft,
  isDropped: (plan: Shift) => boolean,
): Promise<void> {
  for (const plan of (await readAllPlanned(draft)).filter(isDropped)) {
    await unplanShift(draft, plan);
  }
}

/** Worked shifts take the place of the plans they cover, and shorten those they only run into. */
export async function takeOverPlans(
  draft: Draft,
  worked: Shift[],
  now: Instant,
): Promise<void> {
  const byDay = byStorageDay(worked);
  for (const plan of await plannedAround(draft, worked)) {
    const near = daysAround(plan).flatMap(day => byDay.get(day) ?? []);
    const rest = near.reduce<Shift | null>(
      (left, shift) =>
        left && shiftsOverlap(left, shift, now)
          ? restOfPlan(left, shift)
          : left,
      plan,
    );
    if (rest !== plan) {
      await unplanShift(draft, plan);
      if (rest) {
        await filePlan(draft, rest);
      }
    }
  }
}

export async function readAllPlanned(reader: SlotReader): Promise<Shift[]> {
  const days = await reader.read(plannedDaysSlot);
  return (await reader.readAll(days.map(plannedDaySlot))).flat();
}

export async function replaceAllPlanned(
  draft: Draft,
  shifts: Shift[],
): Promise<void> {
  const byDay = byStorageDay(shifts);
  for (const day of [...(await draft.read(plannedDaysSlot)), ...byDay.keys()]) {
    draft.write(plannedDaySlot(day), byDay.get(day) ?? []);
  }
  draft.write(plannedDaysSlot, [...byDay.keys()].sort());
}

async function plannedAround(
  reader: SlotReader,
  shifts: Shift[],
): Promise<Shift[]> {
  if (shifts.length === 0) {
    return [];
  }
  const range = rangeAround({
    start: shifts.reduce(
      (first, { start }) => Math.min(first, start),
      Infinity,
    ),
    end: shifts.reduce(
      (last, { start, end }) => Math.max(last, end ?? start),
      -Infinity,
    ),
  });
  const days = (await reader.read(plannedDaysSlot)).filter(day =>
    isWithin(day, range),
  );
  return (await reader.readAll(days.map(plannedDaySlot))).flat();
}

function filePlan(draft: Draft, plan: Shift) {
  return reviseDay(draft, storageDayOf(plan.start), plans => [...plans, plan]);
}

async function reviseDay(
  draft: Draft,
  day: LocalDate,
  revise: (shifts: Shift[]) => Shift[],
) {
  const shifts = revise(await draft.read(plannedDaySlot(day)));
  draft.write(plannedDaySlot(day), shifts);
  await draft.update(plannedDaysSlot, days => {
    const others = days.filter(other => other !== day);
    return shifts.length > 0 ? [...others, day].sort() : others;
  });
}
