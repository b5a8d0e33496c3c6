import type { Shift } from '@shiftworth/records';
import { undoSlot } from './backup/undoSlots';
import type { RecordStore } from './core/recordStore';
import type { SlotReader } from './core/slot';
import { takeOverPlans } from './planned/plannedDays';
import { fileShift, readAllShifts, unfileShifts } from './shiftDays';

/** Adds a finished shift, in place of `previous` when it is an edit. */
export function saveShift(
  store: RecordStore,
  shift: Shift,
  previous: Shift = shift,
) {
  return store.change(async draft => {
    const now = store.clock.now();
    if (!(await unfileShifts(draft, [previous, shift]))) {
      await unfileShifts(draft, await restoredCopiesOf(store.disk, previous));
    }
    await fileShift(draft, { ...shift, updatedAt: now }, now);
    await takeOverPlans(draft, [shift], now);
  });
}

export function deleteShift(store: RecordStore, shift: Shift) {
  return store.change(async draft => {
    await unfileShifts(draft, [shift]);
  });
}

/** An Undo or an open editor can outlive a restore, which may have put its shift on any other day. */
async function restoredCopiesOf(disk: SlotReader, { id, updatedAt }: Shift) {
  const wasEverSaved = updatedAt > 0;
  const restore = wasEverSaved && (await disk.read(undoSlot));
  return restore && restore.replacedAt >= updatedAt
    ? (await readAllShifts(disk)).filter(shift => shift.id === id)
    : [];
}
