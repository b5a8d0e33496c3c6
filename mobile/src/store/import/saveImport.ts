import type { Preview } from '@shiftworth/import';
import {
  shiftsOverlap,
  type Instant,
  type Job,
  type Settings,
  type Shift,
} from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { readAllPlanned, unplanShift } from '../planned/plannedDays';
import { byStorageDay, daysAround, fileShifts } from '../shiftDays';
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
    await dropWorkedPlans(draft, shifts, now);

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

/** Starts from the plans, which are few beside the shifts of a file. */
async function dropWorkedPlans(draft: Draft, worked: Shift[], now: Instant) {
  const plans = await readAllPlanned(draft);
  if (plans.length === 0) {
    return;
  }
  const byDay = byStorageDay(worked);
  for (const plan of plans) {
    const near = daysAround(plan).flatMap(day => byDay.get(day) ?? []);
    if (near.some(shift => shiftsOverlap(plan, shift, now))) {
      await unplanShift(draft, plan);
    }
  }
}
