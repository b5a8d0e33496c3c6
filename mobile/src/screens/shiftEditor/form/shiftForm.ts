import { z } from 'zod';
import {
  clockTimeSchema,
  idSchema,
  localDateSchema,
  shiftSchema,
  type Break,
  type Instant,
  type Shift,
} from '@shiftworth/records';

const breakFormSchema = z.object({
  id: idSchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  /** A shift of over 24 hours can pass the break's start twice. */
  onLaterDay: z.boolean(),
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
  });

export type BreakForm = z.infer<typeof breakFormSchema>;
export type ShiftForm = z.infer<typeof shiftFormSchema>;

export interface FinishedBreak extends Break {
  end: Instant;
}

export interface FinishedShift extends Shift {
  end: Instant;
  breaks: FinishedBreak[];
}

export type ShiftSpan = Pick<FinishedShift, 'start' | 'end' | 'zone'>;
