import { isTimeZone } from '@shiftworth/pay';
import {
  amountSchema,
  localDateSchema,
  OVERTIME_PRESET_NAMES,
  payRulesSchema,
  SHIFT_TYPES,
  weekdaySchema,
} from '@shiftworth/records';
import { z } from 'zod';
import { scenarioPremiumSchema } from './scenarioPremium';

const instant = z.iso
  .datetime({
    offset: true,
    error: 'Expected a time like 2026-03-02T08:00:00+00:00',
  })
  .transform(text => Date.parse(text));

const breakSchema = z
  .strictObject({ start: instant, end: instant })
  .refine(({ start, end }) => start < end, 'A break must end after it starts');

const shiftSchema = z
  .strictObject({
    start: instant,
    end: instant,
    breaks: z.array(breakSchema).default([]),
    type: z.enum(SHIFT_TYPES).default('normal'),
    rate: amountSchema.optional(),
  })
  .refine(({ start, end }) => start < end, 'A shift must end after it starts')
  .refine(
    ({ start, end, breaks }) =>
      breaks.every(each => start <= each.start && each.end <= end),
    'Breaks must fall inside their shift',
  );

// Strict, because ignoring a misspelt or unknown rule would print a wrong amount.
const jobSchema = payRulesSchema
  .omit({ weekStartsOn: true })
  .extend({
    name: z.string(),
    color: z.string(),
    rate: amountSchema,
    preset: z.enum(OVERTIME_PRESET_NAMES),
    overtimePeriodStart: localDateSchema,
    premiums: z.array(scenarioPremiumSchema),
    holidays: z.array(localDateSchema),
  })
  .partial()
  .strict();

export const scenarioSchema = z
  .object({
    name: z.string(),
    zone: z.string().refine(isTimeZone, 'Expected a zone like Europe/London'),
    weekStartsOn: weekdaySchema.default(1),
    job: jobSchema,
    shifts: z.array(shiftSchema),
  })
  .refine(
    ({ job, shifts }) =>
      job.rateType === 'fixed'
        ? typeof job.fixedAmount === 'number'
        : shifts.every(({ rate = job.rate }) => rate !== undefined),
    'The job needs a rate, or a fixedAmount if its rateType is fixed',
  );

export type Scenario = z.infer<typeof scenarioSchema>;
