import { z } from 'zod';
import { inForce } from './dated';
import {
  amountSchema,
  idSchema,
  nameSchema,
  type Instant,
  type LocalDate,
} from './fields';
import { jobSchema, rateAmountOn, type Job, type Rate } from './job';
import { payRulesSchema } from './payRules';

export const formRulesSchema = payRulesSchema.omit({ fixedAmount: true });

const extraRateSchema = z.object({
  rateId: idSchema,
  label: nameSchema,
  amount: amountSchema,
});

export type RateForm = z.infer<typeof extraRateSchema>;

/** A job as the user fills it in: one set of terms, without their history. */
export const jobFormSchema = formRulesSchema
  .extend({
    name: jobSchema.shape.name,
    color: jobSchema.shape.color,
    /** The base rate, or the salary of a fixed job. */
    amount: amountSchema,
    extraRates: z.array(extraRateSchema),
  })
  .refine(form => form.nightStart !== form.nightEnd, {
    path: ['nightEnd'],
    error: 'emptyWindow',
  });

export type JobForm = z.infer<typeof jobFormSchema>;

export function rateFromForm({ rateId, label, amount }: RateForm): Rate {
  return { id: rateId, label, amounts: [{ from: null, amount }] };
}

export function jobFromForm(
  form: JobForm,
  newId: () => string,
  now: Instant,
): Job {
  const { name, color, amount, extraRates, ...rules } = form;
  const isFixed = rules.rateType === 'fixed';
  const rateId = newId();
  return {
    id: newId(),
    name,
    color,
    defaultRateId: rateId,
    rates: [
      { rateId, label: '', amount: isFixed ? 0 : amount },
      ...extraRates,
    ].map(rateFromForm),
    rules: [{ ...rules, from: null, fixedAmount: isFixed ? amount : null }],
    archived: false,
    createdAt: now,
  };
}

/** The job's terms as they stand on a date. */
export function formFromJob(job: Job, date: LocalDate): JobForm {
  const rules = inForce(job.rules, date);
  const amount =
    rules.rateType === 'fixed'
      ? (rules.fixedAmount ?? 0)
      : rateAmountOn(job, job.defaultRateId, date);
  return {
    ...formRulesSchema.parse(rules),
    name: job.name,
    color: job.color,
    amount,
    extraRates: job.rates
      .filter(({ id, retired }) => id !== job.defaultRateId && !retired)
      .map(({ id, label }) => ({
        rateId: id,
        label,
        amount: rateAmountOn(job, id, date),
      })),
  };
}
