import { z } from 'zod';
import { weekdaySchema } from './fields';

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const settingsSchema = z.object({
  /** ISO 4217. */
  currency: currencySchema,
  weekStartsOn: weekdaySchema,
});

export type Settings = z.infer<typeof settingsSchema>;
