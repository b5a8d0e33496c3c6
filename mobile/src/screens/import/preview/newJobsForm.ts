import { z } from 'zod';
import type { PreviewJob } from '@shiftworth/import';
import { amountSchema, nameSchema, type Job } from '@shiftworth/records';

/** What the user types for each of the file's jobs, under its `formKeyOf`. */
export type NewJobsForm = Record<string, { name: string; rate: number }>;

/** In character codes, since a dot or a bracket in a name would be read as a path. */
export function formKeyOf({ fileName }: PreviewJob): string {
  const codes = Array.from(fileName, letter => letter.codePointAt(0));
  return ['job', ...codes].join('_');
}

export function blankNewJobsForm(jobs: PreviewJob[]): NewJobsForm {
  return byFormKey(jobs, ({ fileName, isNew, job }) => ({
    name: isNew && fileName ? job.name : fileName,
    rate: NaN,
  }));
}

/** Checks only the fields that are shown. */
export function newJobsSchema(
  jobs: PreviewJob[],
): z.ZodType<NewJobsForm, NewJobsForm> {
  return z.object(
    byFormKey(jobs, entry =>
      z.object({
        name: entry.isNew ? nameSchema : z.string(),
        rate: entry.isNew && !entry.hasRate ? amountSchema : z.custom<number>(),
      }),
    ),
  );
}

export function newJobsFrom(jobs: PreviewJob[], form: NewJobsForm): Job[] {
  return jobs.flatMap(entry => {
    const typed = form[formKeyOf(entry)];
    if (!typed || !entry.isNew) {
      return [];
    }
    const job = { ...entry.job, name: typed.name };
    return entry.hasRate ? job : paying(job, typed.rate);
  });
}

function paying(job: Job, amount: number): Job {
  return {
    ...job,
    rates: job.rates.map(rate => ({
      ...rate,
      amounts: [{ from: null, amount }],
    })),
  };
}

function byFormKey<T>(jobs: PreviewJob[], valueOf: (entry: PreviewJob) => T) {
  return Object.fromEntries(
    jobs.map(entry => [formKeyOf(entry), valueOf(entry)]),
  );
}
