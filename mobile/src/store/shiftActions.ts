import type { Shift } from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { RecordStore } from './core/recordStore';
import type { SlotReader } from './core/slot';
import { takeOverPlans } from './planned/plannedDays';
import { fileShift, unfileShift } from './shiftDays';
import { jobsSlot } from './slots';

/** Adds a finished shift, in place of `previous` when it is an edit. */
export function saveShift(
  store: RecordStore,
  shift: Shift,
  previous: Shift = shift,
) {
  return store.change(async draft => {
    await requireJob(draft, shift);
    const now = store.clock.now();
    await unfileShift(draft, previous);
    await fileShift(draft, { ...shift, updatedAt: now }, now);
    await takeOverPlans(draft, shift, now);
  });
}

export function deleteShift(store: RecordStore, shift: Shift) {
  return store.change(draft => unfileShift(draft, shift));
}

/** An Undo can come after the shift's job has been deleted. */
export async function requireJob(
  reader: SlotReader,
  { jobId }: Shift,
): Promise<void> {
  if (!(await reader.read(jobsSlot)).some(({ id }) => id === jobId)) {
    throw new Failure('failures.jobGone');
  }
}
