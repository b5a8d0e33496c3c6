import { z } from 'zod';
import { amountSchema, idSchema, localDateSchema } from './fields';
import { parseDecimal } from './parseDecimal';

const LONGEST_PERIOD_MIN = 31 * 24 * 60;
const HOURS_AND_MINUTES = /^(\d+):([0-5]\d)$/;

/** What the worker copies from a real payslip. */
export const payslipFiguresSchema = z.object({
  gross: amountSchema,
  minutes: z.number().min(0).max(LONGEST_PERIOD_MIN).nullable(),
});

/** Holds no verdict, so that the verdict follows later edits to the shifts. */
export const payslipCheckSchema = payslipFiguresSchema.extend({
  jobId: idSchema,
  /** Its own dates, which outlive a change to the job's pay schedule. */
  period: z
    .object({ from: localDateSchema, to: localDateSchema })
    .refine(({ from, to }) => from <= to),
  /** The shortfall marked as settled. Should it grow, the rest is owed. */
  settledAmount: z.number().min(0),
});

export type PayslipCheck = z.infer<typeof payslipCheckSchema>;

/** The minutes in `37.5`, `37,5` or `37:30` hours, or NaN. */
export function parseHours(typed: string): number {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(typed.trim()) ?? [];
  if (hours !== undefined) {
    return Number(hours) * 60 + Number(minutes);
  }
  // No period has a thousand hours, so a comma is always a decimal one.
  return parseDecimal(typed.replace(',', '.'), '.') * 60;
}
