import {
  DEFAULT_PAY_RULES,
  DEFAULT_PAYROLL,
  jobFromForm,
  jobOf,
  LIMITS,
  type Job,
} from '@shiftworth/records';
import { jobColors } from '@shiftworth/theme';
import type { Answers, ImportContext } from '../types';

export interface JobMatch {
  fileName: string;
  job: Job;
  isNew: boolean;
}

const UNNAMED_JOB = 'Imported';

/** Gives the function that finds or makes the job for a cell. Spellings of one name share a match. */
export function jobMatcher(answers: Answers['jobs'], context: ImportContext) {
  const chosen = new Map(
    Object.entries(answers ?? {}).map(([name, id]) => [keyOf(name), id]),
  );
  const active = context.jobs.filter(({ archived }) => !archived);
  const matches = new Map<string, JobMatch>();
  const colors = context.jobs.map(({ color }) => color);

  function match(fileName: string): JobMatch {
    const name = shortened(fileName || (context.unnamedJob ?? UNNAMED_JOB));
    const choice = chosen.get(keyOf(fileName));
    const existing =
      jobOf(context.jobs, choice) ??
      [...active, ...context.jobs].find(
        job => keyOf(job.name) === keyOf(name),
      ) ??
      (fileName === '' && active.length === 1 ? active[0] : undefined);
    if (existing && choice !== 'new') {
      return { fileName, job: existing, isNew: false };
    }
    const color =
      Object.values(jobColors).find(free => !colors.includes(free)) ??
      jobColors.blue;
    colors.push(color);
    return { fileName, job: unpaidJob(name, color, context), isNew: true };
  }

  return (cell: string): JobMatch => {
    const known = matches.get(cell);
    if (known) {
      return known;
    }
    const found = matches.get(keyOf(cell)) ?? match(tidied(cell));
    matches.set(cell, found).set(keyOf(cell), found);
    return found;
  };
}

/** The file says nothing of overtime or night pay, so both are off. */
function unpaidJob(
  name: string,
  color: string,
  { weekStartsOn, newId, now }: ImportContext,
): Job {
  return jobFromForm(
    {
      ...DEFAULT_PAY_RULES,
      ...DEFAULT_PAYROLL,
      name,
      color,
      weekStartsOn,
      amount: 0,
      extraRates: [],
      dailyOtThresholdMin: null,
      weeklyOtThresholdMin: null,
      nightMultiplier: 1,
    },
    newId,
    now,
  );
}

function tidied(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function keyOf(name: string): string {
  return tidied(name).toLowerCase();
}

function shortened(name: string): string {
  return [...name].slice(0, LIMITS.nameLength).join('').trim();
}
