import { z } from 'zod';
import { idSchema, localDateSchema, nameSchema } from './fields';
import { SHIFT_TYPES } from './shift';

export const GROUPINGS = ['day', 'week', 'month', 'year', 'payPeriod'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** An empty list or text lets every shift through. */
const shiftFilterSchema = z.object({
  /** `period` is whichever day, week, month, year or pay period is on screen. */
  dates: z.union([
    z.enum(['period', 'all']),
    z.object({ from: localDateSchema, to: localDateSchema }),
  ]),
  jobIds: z.array(idSchema),
  types: z.array(z.enum(SHIFT_TYPES)),
  words: z.string(),
});

export const savedViewSchema = z.object({
  id: idSchema,
  name: nameSchema,
  grouping: z.enum(GROUPINGS),
  /** The job whose pay periods it steps by. */
  payJobId: idSchema.optional(),
  filter: shiftFilterSchema,
});

export type ShiftFilter = z.infer<typeof shiftFilterSchema>;
export type SavedView = z.infer<typeof savedViewSchema>;

export const NO_FILTER: ShiftFilter = {
  dates: 'period',
  jobIds: [],
  types: [],
  words: '',
};
