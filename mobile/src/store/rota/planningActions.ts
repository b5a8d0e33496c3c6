import type { Rotation, Shift } from '@shiftworth/records';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { planShift, unplanShift } from '../planned/plannedDays';
import { plannedDaySlot } from '../planned/plannedSlots';
import { storageDayOf } from '../storageDays';
import { rotationsSlot } from './rotaSlots';

/** Plans the shift, or removes its like if that is planned already. Resolves to the one removed. */
export function togglePlanned(store: RecordStore, shift: Shift) {
  return store.change(async draft => {
    const now = store.clock.now();
    const ofDay = await draft.read(plannedDaySlot(storageDayOf(shift.start)));
    const twin = ofDay.find(
      ({ jobId, type, start, end }) =>
        jobId === shift.jobId &&
        type === shift.type &&
        start === shift.start &&
        end === shift.end,
    );
    if (twin) {
      await unplanShift(draft, twin);
    } else {
      await planShift(draft, { ...shift, updatedAt: now }, now);
    }
    return twin;
  });
}

/** Plans the shifts and notes where the cycle stands, in one change. */
export function planRotation(
  store: RecordStore,
  laid: Rotation,
  shifts: Shift[],
) {
  return store.change(async draft => {
    const now = store.clock.now();
    for (const shift of shifts) {
      await planShift(draft, { ...shift, updatedAt: now }, now);
    }
    await noteFirstDay(draft, laid);
  });
}

export function undoRotation(
  store: RecordStore,
  before: Rotation,
  shifts: Shift[],
) {
  return store.change(async draft => {
    for (const shift of shifts) {
      await unplanShift(draft, shift);
    }
    await noteFirstDay(draft, before);
  });
}

function noteFirstDay(draft: Draft, { id, firstDay }: Rotation) {
  return draft.update(rotationsSlot, rotations =>
    rotations.map(rotation =>
      rotation.id === id ? { ...rotation, firstDay } : rotation,
    ),
  );
}
