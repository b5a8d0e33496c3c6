import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from './fields';

export const SHIFT_TYPES = ['normal', 'night', 'oncall', 'h24'] as const;
export type ShiftType = (typeof SHIFT_TYPES)[number];

const breakSchema = z.object({
  id: idSchema,
  start: instantSchema,
  /** Null while the break runs. */
  end: instantSchema.nullable(),
});

/** Hours and pay are not stored: editing Monday can change Friday's. */
export const shiftSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  rateId: idSchema,
  start: instantSchema,
  /** Null while clocked in. */
  end: instantSchema.nullable(),
  /** The IANA time zone the shift was worked in. */
  zone: z.string().min(1),
  type: z.enum(SHIFT_TYPES),
  note: noteSchema,
  breaks: z.array(breakSchema),
  updatedAt: instantSchema,
});

export type Break = z.infer<typeof breakSchema>;
export type Shift = z.infer<typeof shiftSchema>;

export function openBreakOf(shift: Shift): Break | undefined {
  return shift.breaks.find(({ end }) => end === null);
}
