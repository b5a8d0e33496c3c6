import { z } from 'zod';
import {
  clockTimeSchema,
  idSchema,
  LIMITS,
  localDateSchema,
  nameSchema,
} from './fields';
import { SHIFT_TYPES } from './shift';

export const LONGEST_CYCLE_DAYS = 84;

const templateBreakSchema = z.object({
  /** From the start of the shift, on the wall clock. */
  afterMin: z.int().min(0),
  lengthMin: z.int(),
  paid: z.boolean(),
});

/** A shift without a date. */
export const templateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    jobId: idSchema,
    rateId: idSchema,
    type: z.enum(SHIFT_TYPES),
    start: clockTimeSchema,
    /** On the wall clock, so a night is an hour shorter or longer when the clocks change. */
    lengthMin: z
      .int()
      .min(1)
      .max(LIMITS.shiftHours * 60, 'shiftTooLong'),
    breaks: z.array(templateBreakSchema),
  })
  .superRefine(({ lengthMin, breaks }, context) => {
    breaks.forEach((pause, index) => {
      const message = breakProblemOf(pause, breaks.slice(0, index), lengthMin);
      if (message) {
        context.addIssue({ code: 'custom', path: ['breaks', index], message });
      }
    });
  });

export const rotationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A template's id for each day of the cycle. Null is a day off. */
  days: z
    .array(idSchema.nullable())
    .max(LONGEST_CYCLE_DAYS)
    .refine(hasWorkingDay),
  /** A date on which the cycle began when it was last laid, so that the next month follows on. */
  firstDay: localDateSchema.nullable(),
});

export type TemplateBreak = z.infer<typeof templateBreakSchema>;
export type Template = z.infer<typeof templateSchema>;
export type Rotation = z.infer<typeof rotationSchema>;

export function hasWorkingDay(days: (string | null)[]): boolean {
  return days.some(day => day !== null);
}

function breakProblemOf(
  pause: TemplateBreak,
  others: TemplateBreak[],
  shiftMin: number,
): string | undefined {
  if (pause.lengthMin < 1) {
    return 'breakEndNotAfterStart';
  }
  if (endOf(pause) > shiftMin) {
    return 'breakOutsideShift';
  }
  const overlaps = others.some(
    other => other.afterMin < endOf(pause) && pause.afterMin < endOf(other),
  );
  return overlaps ? 'breaksOverlap' : undefined;
}

function endOf({ afterMin, lengthMin }: TemplateBreak): number {
  return afterMin + lengthMin;
}
