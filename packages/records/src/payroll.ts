import { z } from 'zod';
import { amountSchema, localDateSchema, nameSchema } from './fields';

export const PAY_FREQUENCIES = [
  'weekly',
  'fortnightly',
  'fourWeekly',
  'twiceMonthly',
  'monthly',
] as const;

const payScheduleSchema = z.object({
  frequency: z.enum(PAY_FREQUENCIES),
  /** The first day of any one period. Monthly periods start on this day of each month. */
  start: localDateSchema,
  /** From a period's last day to its payday. Negative when pay comes before the period ends. */
  paydayAfterDays: z
    .int('paydayRange')
    .min(-31, 'paydayRange')
    .max(62, 'paydayRange'),
});

const deductionSchema = z
  .object({
    name: nameSchema,
    unit: z.enum(['percent', 'perPeriod']),
    value: amountSchema,
  })
  .refine(({ unit, value }) => unit !== 'percent' || value <= 100, {
    path: ['value'],
    error: 'percentRange',
  });

/** The parts of a job that have no dated versions. */
export const payrollSchema = z.object({
  /** Null until the worker says when they are paid. */
  paySchedule: payScheduleSchema.nullable(),
  deductions: z.array(deductionSchema),
  holidays: z.array(localDateSchema),
});

export type PaySchedule = z.infer<typeof payScheduleSchema>;
export type Deduction = z.infer<typeof deductionSchema>;

export const DEFAULT_PAYROLL: z.infer<typeof payrollSchema> = {
  paySchedule: null,
  deductions: [],
  holidays: [],
};
