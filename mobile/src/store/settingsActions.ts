import { v4 as newId } from 'uuid';
import { jobFromForm, type JobForm, type Settings } from '@shiftworth/records';
import type { RecordStore } from './core/recordStore';
import { jobsSlot, settingsSlot } from './slots';

export function finishOnboarding(
  store: RecordStore,
  settings: Settings,
  firstJob: JobForm,
) {
  const job = jobFromForm(firstJob, newId, store.clock.now());
  return store.change(async draft => {
    draft.write(settingsSlot, settings);
    await draft.update(jobsSlot, jobs => [...jobs, job]);
  });
}

export function changeSettings(store: RecordStore, change: Partial<Settings>) {
  return store.change(draft =>
    draft.update(
      settingsSlot,
      settings => settings && { ...settings, ...change },
    ),
  );
}
