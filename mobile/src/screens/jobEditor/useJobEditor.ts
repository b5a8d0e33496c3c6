import { useState } from 'react';
import {
  changesPay,
  formFromJob,
  jobFormSchema,
  jobOf,
  reviseJob,
  type Job,
  type JobForm,
  type LocalDate,
} from '@shiftworth/records';
import { blankJobForm } from '../../components/jobForm/blankJobForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import { useSlot } from '../../hooks/useSlot';
import { useTask } from '../../hooks/useTask';
import { useRecordStore } from '../../providers/StoreProvider';
import { addJob, updateJob } from '../../store/jobActions';
import { jobsSlot, shiftIndexSlot } from '../../store/slots';

export type JobEditor = ReturnType<typeof useJobEditor>;

/** A change to the pay of worked shifts is saved only once the user says from when. */
export function useJobEditor(jobId: string | undefined) {
  const store = useRecordStore();
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const jobs = useSlot(jobsSlot);
  const { countByJob } = useSlot(shiftIndexSlot);
  const job = jobOf(jobs, jobId);

  const [before, setBefore] = useState(() =>
    job ? formFromJob(job, today) : blankJobForm(weekStartsOn, jobs),
  );
  const form = useSchemaForm(jobFormSchema, before);
  const leave = useLeaveGuard(form.formState.isDirty);
  const saving = useTask();
  const [awaitingDate, setAwaitingDate] = useState<JobForm>();

  function save(after: JobForm, from: LocalDate | null) {
    setAwaitingDate(undefined);
    saving.run(async () => {
      await (job
        ? updateJob(store, job.id, stored =>
            reviseJob(stored, { before, after, today, from }),
          )
        : addJob(store, after));
      leave();
    });
  }

  const submit = form.handleSubmit(after => {
    const hasShifts = job !== undefined && (countByJob[job.id] ?? 0) > 0;
    if (hasShifts && changesPay(job, before, after)) {
      setAwaitingDate(after);
    } else {
      save(after, null);
    }
  });

  /** Shows a job that was saved meanwhile, keeping what the user has typed. */
  function refill(changed: Job) {
    const values = formFromJob(changed, today);
    setBefore(values);
    form.reset(values, { keepDirtyValues: true });
  }

  return {
    job,
    form,
    saving,
    submit,
    leave,
    refill,
    needsDate: awaitingDate !== undefined,
    saveFrom: (from: LocalDate | null) =>
      awaitingDate && save(awaitingDate, from),
    keepEditing: () => setAwaitingDate(undefined),
  };
}
