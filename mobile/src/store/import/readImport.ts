import i18next from 'i18next';
import { v4 as newId } from 'uuid';
import {
  readTimesheet,
  type Answers,
  type Preview,
  type Question,
} from '@shiftworth/import';
import type { DateRange } from '@shiftworth/records';
import type { TextFile } from '../../services/filePicker';
import type { RecordStore } from '../core/recordStore';
import { shiftSlotsFor } from '../shiftDays';
import { jobsSlot, openShiftSlot } from '../slots';
import { jobChoicesSlot } from './importSlots';

export interface ImportRequest {
  file: TextFile;
  answers: Answers;
}

export interface Reading<Outcome = Question | Preview> extends ImportRequest {
  idPrefix: string;
  outcome: Outcome;
}

/** Reads a file beside the stored records, and changes nothing. */
export async function readImport(
  store: RecordStore,
  { file, answers }: ImportRequest,
  weekStartsOn: number,
  onProgress: (share: number) => void,
): Promise<Reading> {
  const idPrefix = `${newId()}-`;
  let made = 0;
  const context = {
    zone: store.clock.zone(),
    now: store.clock.now(),
    latestStart: store.clock.now(),
    unnamedJob: i18next.t('importing.unnamedJob'),
    weekStartsOn,
    jobs: await store.read(jobsSlot),
    newId: () => `${idPrefix}${made++}`,
    async shiftsAround(range: DateRange) {
      const finished = await store.disk.readAll(shiftSlotsFor(range));
      return finished.flat().concat((await store.read(openShiftSlot)) ?? []);
    },
  };
  const outcome = await readTimesheet(file.text, answers, context, onProgress);
  return { file, answers, idPrefix, outcome };
}

/** Shifts go where they went before. Otherwise those without a job go to the active one. */
export async function usualJobs(
  store: RecordStore,
  file: TextFile,
  activeJobId: string | undefined,
): Promise<Answers['jobs']> {
  const jobIds = new Set((await store.read(jobsSlot)).map(({ id }) => id));
  const choices = new Map(
    (await store.read(jobChoicesSlot)).filter(([, id]) => jobIds.has(id)),
  );
  const forUnnamed = choices.get(file.name) ?? activeJobId;
  if (forUnnamed) {
    choices.set('', forUnnamed);
  }
  return Object.fromEntries(choices);
}
