import type { Preview } from '@shiftworth/import';
import type { Job, Settings } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { RecordStore } from '../core/recordStore';
import { takeOverPlans } from '../planned/plannedDays';
import { fileShifts } from '../shiftDays';
import { jobsSlot, settingsSlot } from '../slots';
import { jobChoicesSlot, lastImportSlot } from './importSlots';
import type { Reading } from './readImport';

/** Stores all of a preview or none of it. `settings` finish onboarding, if that is still to do. */
export function saveImport(
  store: RecordStore,
  { file, idPrefix, outcome: { shifts, jobs } }: Reading<Preview>,
  newJobs: Job[],
  settings: Settings,
) {
  return store.changeOnDisk(async draft => {
    if ((await draft.read(lastImportSlot))?.idPrefix === idPrefix) {
      return;
    }
    const now = store.clock.now();
    const allJobs = [...(await draft.read(jobsSlot)), ...newJobs];
    const jobIds = new Set(allJobs.map(({ id }) => id));
    if (!shifts.every(({ jobId }) => jobIds.has(jobId))) {
      throw new Failure('importing.refused.jobGone');
    }
    await draft.update(settingsSlot, stored => stored ?? settings);
    draft.write(jobsSlot, allJobs);
    await fileShifts(draft, shifts, now);
    await takeOverPlans(draft, shifts, now);

    const choices = new Map(await draft.read(jobChoicesSlot));
    jobs.forEach(({ fileName, job }) =>
      choices.set(fileName || file.name, job.id),
    );
    draft.write(
      jobChoicesSlot,
      [...choices].filter(([, id]) => jobIds.has(id)),
    );
    draft.write(lastImportSlot, {
      idPrefix,
      fileName: file.name,
      importedAt: now,
      shiftCount: shifts.length,
    });
  });
}
