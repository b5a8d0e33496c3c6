import { z } from 'zod';
import { idSchema, instantSchema } from '@shiftworth/records';
import type { Slot } from '../core/slot';

const lastImportSchema = z.object({
  /** Begins the id of each shift and job that it made, so no list of them is kept. */
  idPrefix: idSchema,
  fileName: z.string(),
  importedAt: instantSchema,
  shiftCount: z.int(),
});

export type LastImport = z.infer<typeof lastImportSchema>;

export const lastImportSlot: Slot<LastImport | null> = {
  key: 'import/last',
  schema: lastImportSchema.nullable(),
  empty: null,
};

/**
 * The job that each name in a file went to, so that a later export goes there
 * too. A file that names no job is listed under its own name.
 */
export const jobChoicesSlot: Slot<[name: string, jobId: string][]> = {
  key: 'import/jobChoices',
  schema: z.array(z.tuple([z.string(), idSchema])),
  empty: [],
};
