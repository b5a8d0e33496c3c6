import type { z } from 'zod';
import {
  diaryEntrySchema,
  jobSchema,
  payslipCheckSchema,
  rotationSchema,
  savedViewSchema,
  settingsSchema,
  shiftSchema,
  templateSchema,
} from '@shiftworth/records';
import type { Draft } from '../core/draft';
import type { Slot, SlotReader } from '../core/slot';
import { readAllEntries, replaceAllEntries } from '../diary/storedEntries';
import { payslipChecksSlot } from '../payslipActions';
import { readAllPlanned, replaceAllPlanned } from '../planned/plannedDays';
import { rotationsSlot, templatesSlot } from '../rota/rotaSlots';
import { readAllShifts, replaceAllShifts } from '../shiftDays';
import { jobsSlot, openShiftSlot, settingsSlot } from '../slots';
import { savedViewsSlot } from '../viewActions';

export interface Collection<T> {
  schema: z.ZodType<T>;
  readAll(reader: SlotReader): Promise<T[]>;
  replaceAll(draft: Draft, records: T[]): void | Promise<void>;
}

/** All that a backup holds. Each slot behind an entry must be marked `isBackedUp`. */
export const COLLECTIONS = {
  settings: oneIn(settingsSlot, settingsSchema),
  jobs: listIn(jobsSlot, jobSchema),
  openShift: oneIn(openShiftSlot, shiftSchema),
  shifts: {
    schema: shiftSchema,
    readAll: readAllShifts,
    replaceAll: replaceAllShifts,
  },
  plannedShifts: {
    schema: shiftSchema,
    readAll: readAllPlanned,
    replaceAll: replaceAllPlanned,
  },
  templates: listIn(templatesSlot, templateSchema),
  rotations: listIn(rotationsSlot, rotationSchema),
  savedViews: listIn(savedViewsSlot, savedViewSchema),
  payslipChecks: listIn(payslipChecksSlot, payslipCheckSchema),
  diaryEntries: {
    schema: diaryEntrySchema,
    readAll: readAllEntries,
    replaceAll: replaceAllEntries,
  },
};

function listIn<T>(slot: Slot<T[]>, schema: z.ZodType<T>): Collection<T> {
  return {
    schema,
    readAll: reader => reader.read(slot),
    replaceAll: (draft, records) => draft.write(slot, records),
  };
}

function oneIn<T>(slot: Slot<T | null>, schema: z.ZodType<T>): Collection<T> {
  return {
    schema,
    async readAll(reader) {
      const record = await reader.read(slot);
      return record === null ? [] : [record];
    },
    replaceAll: (draft, [record]) => draft.write(slot, record ?? null),
  };
}
