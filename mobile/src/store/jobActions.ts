import { v4 as newId } from 'uuid';
import { jobFromForm, type JobForm, type Settings } from '@shiftworth/records';
import type { RecordStore } from './core/recordStore';
import { jobsSlot, settingsSlot } from './slots';

export function finishOnboarding(
  store: RecordStore,
  settings: Settings,
  firstJob: JobForm,
) {
  return store.change(async draft => {
    if (await draft.read(settingsSlot)) {
      return;
    }
    draft.write(settingsSlot, settings);
    draft.write(jobsSlot, [jobFromForm(firstJob, newId, store.clock.now())]);
  });
}
