import { z } from 'zod';
import {
  amountSchema,
  clockTimeSchema,
  nameSchema,
  weekdaySchema,
} from './fields';

const windowSchema = z
  .object({ from: clockTimeSchema, to: clockTimeSchema })
  .refine(({ from, to }) => from !== to, {
    path: ['to'],
    error: 'emptyWindow',
  });

/** Extra pay for the moments that fall on one of its days and inside its window. */
export const payPremiumSchema = z
  .object({
    name: nameSchema,
    days: z.array(weekdaySchema),
    /** It also applies on the job's holidays, whatever their weekday. */
    onHolidays: z.boolean(),
    /** Null is the whole day. */
    window: windowSchema.nullable(),
    unit: z.enum(['percent', 'perHour']),
    value: amountSchema,
  })
  .refine(({ days, onHolidays }) => days.length > 0 || onHolidays, {
    path: ['days'],
    error: 'dayNeeded',
  });

export type PayPremium = z.infer<typeof payPremiumSchema>;
