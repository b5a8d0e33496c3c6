import type { Shift } from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { RecordStore } from './core/recordStore';
import { fileShift, unfileShift } from './shiftDays';
import { jobsSlot } from './slots';

/** Adds a finished shift, in place of `previous` when it is an edit. */
export function saveShift(
  store: RecordStore,
  shift: Shift,
  previous: Shift = shift,
) {
  return store.change(async draft => {
    const jobs = await draft.read(jobsSlot);
    if (!jobs.some(({ id }) => id === shift.jobId)) {
      throw new Failure('failures.jobGone');
    }
    const now = store.clock.now();
    await unfileShift(draft, previous);
    await fileShift(draft, { ...shift, updatedAt: now }, now);
  });
}

export function deleteShift(store: RecordStore, shift: Shift) {
  return store.change(draft => unfileShift(draft, shift));
}
