import { z } from 'zod';
import { amountSchema, type Instant } from './fields';
import { jobSchema, type Job } from './job';
import { payRulesSchema } from './payRules';

/** A job as the user fills it in: one set of terms, without their history. */
export const jobFormSchema = payRulesSchema
  .omit({ fixedAmount: true })
  .extend({
    name: jobSchema.shape.name,
    color: jobSchema.shape.color,
    /** The base rate, or the salary of a fixed job. */
    amount: amountSchema,
  })
  .refine(form => form.nightStart !== form.nightEnd, {
    path: ['nightEnd'],
    error: 'emptyWindow',
  });

export type JobForm = z.infer<typeof jobFormSchema>;

export function jobFromForm(
  form: JobForm,
  newId: () => string,
  now: Instant,
): Job {
  const { name, color, amount, ...rules } = form;
  const isFixed = rules.rateType === 'fixed';
  const rateId = newId();
  return {
    id: newId(),
    name,
    color,
    defaultRateId: rateId,
    rates: [
      {
        id: rateId,
        label: '',
        amounts: [{ from: null, amount: isFixed ? 0 : amount }],
      },
    ],
    rules: [{ ...rules, from: null, fixedAmount: isFixed ? amount : null }],
    archived: false,
    createdAt: now,
  };
}
