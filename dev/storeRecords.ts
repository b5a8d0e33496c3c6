import type {
  Job,
  Rotation,
  Settings,
  Shift,
  Template,
} from '@shiftworth/records';
import type { Services } from '../mobile/src/services';
import { openRecordStore } from '../mobile/src/store/openRecordStore';
import { planShift } from '../mobile/src/store/planned/plannedDays';
import {
  rotationsSlot,
  templatesSlot,
} from '../mobile/src/store/rota/rotaSlots';
import { fileShift } from '../mobile/src/store/shiftDays';
import { jobsSlot, settingsSlot } from '../mobile/src/store/slots';

interface Records {
  settings: Settings;
  jobs: Job[];
  shifts: Shift[];
  planned?: Shift[];
  templates?: Template[];
  rotations?: Rotation[];
}

/** Fills an empty storage through the app's own store, as if a user had entered it all. */
export async function storeRecords(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  {
    settings,
    jobs,
    shifts,
    planned = [],
    templates = [],
    rotations = [],
  }: Records,
) {
  const store = await openRecordStore(storage, clock);
  await store.change(async draft => {
    draft.write(settingsSlot, settings);
    draft.write(jobsSlot, jobs);
    for (const shift of shifts) {
      await fileShift(draft, shift, clock.now());
    }
    for (const shift of planned) {
      await planShift(draft, shift, clock.now());
    }
    draft.write(templatesSlot, templates);
    draft.write(rotationsSlot, rotations);
  });
  return store;
}
