import {
  findShiftProblem,
  shiftsOverlap,
  type Instant,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import type { Draft } from '../core/draft';
import type { SlotReader } from '../core/slot';
import { checkShift, daysAround, storageDayOf } from '../shiftDays';
import { ShiftRefusal } from '../ShiftRefusal';
import { plannedDaySlot, plannedDaysSlot } from './plannedSlots';

/** Throws a `ShiftRefusal` if the shift breaks a rule beside the worked or the planned ones. */
export async function planShift(
  draft: Draft,
  shift: Shift,
  now: Instant,
): Promise<void> {
  await checkShift(draft, shift, now);
  const problem = findShiftProblem(
    shift,
    await plannedAround(draft, shift),
    now,
  );
  if (problem) {
    throw new ShiftRefusal(problem);
  }
  await reviseDay(draft, storageDayOf(shift.start), shifts => [
    ...shifts,
    shift,
  ]);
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

/** A worked shift takes the place of any plan that it overlaps. */
export async function takeOverPlans(
  draft: Draft,
  worked: Shift,
  now: Instant,
): Promise<void> {
  for (const plan of await plannedAround(draft, worked)) {
    if (shiftsOverlap(plan, worked, now)) {
      await unplanShift(draft, plan);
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
  const byDay = new Map<LocalDate, Shift[]>();
  for (const shift of shifts) {
    const day = storageDayOf(shift.start);
    byDay.set(day, [...(byDay.get(day) ?? []), shift]);
  }
  for (const day of [...(await draft.read(plannedDaysSlot)), ...byDay.keys()]) {
    draft.write(plannedDaySlot(day), byDay.get(day) ?? []);
  }
  draft.write(plannedDaysSlot, [...byDay.keys()].sort());
}

async function plannedAround(
  reader: SlotReader,
  shift: Shift,
): Promise<Shift[]> {
  return (await reader.readAll(daysAround(shift).map(plannedDaySlot))).flat();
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
