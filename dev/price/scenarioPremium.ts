import {
  amountSchema,
  clockTimeSchema,
  payPremiumSchema,
  WEEKDAYS,
  weekdaySchema,
  type PayPremium,
} from '@shiftworth/records';
import { z } from 'zod';

const MIDNIGHT = '00:00';
const endOfDay = z.literal('24:00').transform(() => MIDNIGHT);

/** A premium as a scenario writes it. Missing days or times mean all of them. */
export const scenarioPremiumSchema = z
  .strictObject({
    name: z.string().default('Premium'),
    days: z.array(weekdaySchema).optional(),
    onHolidays: z.boolean().default(false),
    from: clockTimeSchema.default(MIDNIGHT),
    to: clockTimeSchema.or(endOfDay).default(MIDNIGHT),
    percent: amountSchema.optional(),
    perHour: amountSchema.optional(),
  })
  .refine(
    ({ percent, perHour }) =>
      (percent === undefined) !== (perHour === undefined),
    'A premium needs either percent or perHour',
  )
  .transform(
    ({
      name,
      days,
      onHolidays,
      from,
      to,
      percent,
      perHour = 0,
    }): PayPremium => ({
      name,
      days: days ?? (onHolidays ? [] : WEEKDAYS),
      onHolidays,
      window: from === MIDNIGHT && to === MIDNIGHT ? null : { from, to },
      unit: percent === undefined ? 'perHour' : 'percent',
      value: percent ?? perHour,
    }),
  )
  .pipe(payPremiumSchema);
