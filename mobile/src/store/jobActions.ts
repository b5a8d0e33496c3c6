import { v4 as newId } from 'uuid';
import { jobFromForm, type Job, type JobForm } from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { Draft } from './core/draft';
import type { RecordStore } from './core/recordStore';
import { payslipChecksSlot } from './payslipActions';
import { unplanWhere } from './planned/plannedDays';
import { dropTemplates } from './rota/rotaActions';
import { readAllShifts, unfileShifts } from './shiftDays';
import { activeJobIdSlot, jobsSlot, openShiftSlot } from './slots';

export function addJob(store: RecordStore, form: JobForm) {
  const job = jobFromForm(form, newId, store.clock.now());
  return store.change(draft => draft.update(jobsSlot, jobs => [...jobs, job]));
}

export function updateJob(
  store: RecordStore,
  jobId: string,
  update: (job: Job) => Job,
) {
  return store.change(draft => updateJobIn(draft, jobId, update));
}

export function setArchived(
  store: RecordStore,
  jobId: string,
  archived: boolean,
) {
  return store.change(async draft => {
    await refuseWhileClockedIn(draft, jobId);
    await updateJobIn(draft, jobId, job => ({ ...job, archived }));
  });
}

/** Its shifts, plans, templates and payslip checks go with it. */
export function deleteJob(store: RecordStore, jobId: string) {
  return store.changeOnDisk(async draft => {
    await refuseWhileClockedIn(draft, jobId);
    const shifts = await readAllShifts(draft);
    await unfileShifts(
      draft,
      shifts.filter(shift => shift.jobId === jobId),
    );
    await unplanWhere(draft, plan => plan.jobId === jobId);
    await dropTemplates(draft, template => template.jobId === jobId);
    await draft.update(payslipChecksSlot, checks =>
      checks.filter(check => check.jobId !== jobId),
    );
    await draft.update(jobsSlot, jobs => jobs.filter(({ id }) => id !== jobId));
  });
}

export function chooseActiveJob(store: RecordStore, jobId: string) {
  return store.change(draft => draft.write(activeJobIdSlot, jobId));
}

function updateJobIn(draft: Draft, jobId: string, update: (job: Job) => Job) {
  return draft.update(jobsSlot, jobs =>
    jobs.map(job => (job.id === jobId ? update(job) : job)),
  );
}

async function refuseWhileClockedIn(draft: Draft, jobId: string) {
  if ((await draft.read(openShiftSlot))?.jobId === jobId) {
    throw new Failure('jobs.clockOutFirst');
  }
}
