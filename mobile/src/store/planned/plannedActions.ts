import type { Shift } from '@shiftworth/records';
import type { RecordStore } from '../core/recordStore';
import { fileShift } from '../shiftDays';
import { planShift, unplanShift, unplanWhere } from './plannedDays';
import { reminderChoicesSlot, type ReminderChoices } from './plannedSlots';

/** All of them, or none if one is refused. `replaced` go in the same change. */
export function planShifts(
  store: RecordStore,
  shifts: Shift[],
  replaced: Shift[] = [],
) {
  return store.change(async draft => {
    const now = store.clock.now();
    const ids = new Set([...replaced, ...shifts].map(({ id }) => id));
    await unplanWhere(draft, ({ id }) => ids.has(id));
    for (const shift of shifts) {
      await planShift(draft, { ...shift, updatedAt: now }, now);
    }
  });
}

export function removePlanned(store: RecordStore, shifts: Shift[]) {
  return planShifts(store, [], shifts);
}

/** Turns planned shifts into worked ones: all of them, or none if one is refused. */
export function confirmPlanned(store: RecordStore, shifts: Shift[]) {
  return store.change(async draft => {
    const now = store.clock.now();
    for (const shift of shifts) {
      if (await unplanShift(draft, shift)) {
        await fileShift(draft, { ...shift, updatedAt: now }, now);
      }
    }
  });
}

/** Confirms a planned shift that went differently. */
export function confirmPlannedAs(
  store: RecordStore,
  planned: Shift,
  worked: Shift,
) {
  return store.change(async draft => {
    const now = store.clock.now();
    await unplanShift(draft, planned);
    await fileShift(draft, { ...worked, updatedAt: now }, now);
  });
}

export function chooseReminders(
  store: RecordStore,
  change: Partial<ReminderChoices>,
) {
  return store.change(draft =>
    draft.update(reminderChoicesSlot, choices => ({ ...choices, ...change })),
  );
}
