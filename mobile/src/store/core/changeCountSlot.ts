import { z } from 'zod';
import { instantSchema, type Instant } from '@shiftworth/records';
import type { Slot } from './slot';

/** Rises by one with each change to what backups hold, in the same write as that change. */
export const changeCountSlot: Slot<number> = {
  key: 'changeCount',
  schema: z.int(),
  empty: 0,
};

/** When that count last rose. */
export const changedAtSlot: Slot<Instant | null> = {
  key: 'changedAt',
  schema: instantSchema.nullable(),
  empty: null,
};
