import { z } from 'zod';
import { instantSchema } from '@shiftworth/records';
import type { Slot } from '../core/slot';
import { backupStateSchema } from './backupSlot';

const undoSchema = z.object({
  replacedBy: z.enum(['restore', 'undo']),
  replacedAt: instantSchema,
  shiftCount: z.int(),
  parts: z.int(),
  fileNames: z.array(z.string()),
  mediaKeys: z.array(z.string()),
  backupState: backupStateSchema,
});

export type Undo = z.infer<typeof undoSchema>;

/** Describes the records that were last replaced. */
export const undoSlot: Slot<Undo | null> = {
  key: 'undo',
  schema: undoSchema.nullable(),
  empty: null,
};

const partSchema = z.string();

/** Those records, in the same parts as a backup. */
export function undoPartSlot(index: number): Slot<string> {
  return { key: `undo/${index}`, schema: partSchema, empty: '' };
}

export function undoPartSlots(undo: Undo | null): Slot<string>[] {
  return Array.from({ length: undo?.parts ?? 0 }, (_, index) =>
    undoPartSlot(index),
  );
}
