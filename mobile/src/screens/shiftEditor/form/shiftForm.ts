import { z } from 'zod';
import {
  amountSchema,
  clockTimeSchema,
  idSchema,
  localDateSchema,
  shiftSchema,
  type FinishedShift,
} from '@shiftworth/records';

const breakFormSchema = z.object({
  id: idSchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  /** A shift of over 24 hours can pass the break's start twice. */
  onLaterDay: z.boolean(),
  paid: z.boolean().optional(),
  /** Copied from the last shift, and not edited since. */
  isRepeated: z.boolean().optional(),
});

/** A shift as the wall clock shows it. Rules that span fields are `findShiftProblem`'s. */
export const shiftFormSchema = shiftSchema
  .pick({ jobId: true, rateId: true, type: true, note: true })
  .extend({
    date: localDateSchema,
    start: clockTimeSchema,
    end: clockTimeSchema,
    /** The shift ends a day after the clock first shows its end time. */
    extraDay: z.boolean(),
    breaks: z.array(breakFormSchema),
    tips: amountSchema.nullable(),
    bonus: amountSchema.nullable(),
    mileage: amountSchema.nullable(),
  });

export type BreakForm = z.infer<typeof breakFormSchema>;
export type ShiftForm = z.infer<typeof shiftFormSchema>;

export type ShiftSpan = Pick<FinishedShift, 'start' | 'end' | 'zone'>;
