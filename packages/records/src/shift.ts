import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  instantSchema,
  noteSchema,
  type Instant,
} from './fields';

/** The types that Today can clock. Leave and sickness are entered in the editor. */
export const WORK_TYPES = ['normal', 'night', 'oncall', 'h24'] as const;
export const SHIFT_TYPES = [...WORK_TYPES, 'leave', 'sick'] as const;
type ShiftType = (typeof SHIFT_TYPES)[number];

const breakSchema = z.object({
  id: idSchema,
  start: instantSchema,
  /** Null while the break runs. */
  end: instantSchema.nullable(),
  /** Shown, but not deducted. */
  paid: z.boolean().optional(),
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
  tips: amountSchema.optional(),
  bonus: amountSchema.optional(),
  /** A distance, paid at the job's mileage rate. */
  mileage: amountSchema.optional(),
  /** It began as a call-out from an on-call shift. */
  calledIn: z.boolean().optional(),
  updatedAt: instantSchema,
});

export type Break = z.infer<typeof breakSchema>;
export type Shift = z.infer<typeof shiftSchema>;

export interface FinishedBreak extends Break {
  end: Instant;
}

export interface FinishedShift extends Shift {
  end: Instant;
  breaks: FinishedBreak[];
}

export function openBreakOf(shift: Shift): Break | undefined {
  return shift.breaks.find(({ end }) => end === null);
}

export function isAbsence(type: ShiftType): type is 'leave' | 'sick' {
  return type === 'leave' || type === 'sick';
}
