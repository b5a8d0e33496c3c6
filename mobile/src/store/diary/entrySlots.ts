import { z } from 'zod';
import {
  diaryEntrySchema,
  idSchema,
  type DiaryEntry,
} from '@shiftworth/records';
import type { Slot } from '../core/slot';

const listSchema = z.array(idSchema);
const storedEntrySchema = diaryEntrySchema.nullable();
const NONE: string[] = [];

/** The months in which entries were created: `2027-01`. */
export const entryMonthsSlot: Slot<string[]> = {
  key: 'diary/months',
  schema: listSchema,
  empty: NONE,
};

export function entryIdsSlot(month: string): Slot<string[]> {
  return { key: `diary/ids/${month}`, schema: listSchema, empty: NONE };
}

/** An entry has a key to itself, so that typing writes nothing else. Null once deleted. */
export function entrySlot(id: string): Slot<DiaryEntry | null> {
  return {
    key: `diary/entries/${id}`,
    isBackedUp: true,
    schema: storedEntrySchema,
    empty: null,
  };
}
