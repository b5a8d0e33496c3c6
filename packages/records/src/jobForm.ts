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
import { payrollSchema } from './payroll';
import { paysDoubleTime, payRulesSchema, type PayRules } from './payRules';

export const formRulesSchema = payRulesSchema.omit({ fixedAmount: true });

const extraRateSchema = z.object({
  rateId: idSchema,
  label: nameSchema,
  amount: amountSchema,
});

type RateForm = z.infer<typeof extraRateSchema>;

/** Zod would otherwise skip the check for as long as any field, such as the rate, is empty. */
function beside(field: keyof PayRules, error: string) {
  return { path: [field], error, when: () => true };
}

/** A job as the user fills it in: one set of terms, without their history. */
export const jobFormSchema = formRulesSchema
  .extend({
    name: jobSchema.shape.name,
    color: jobSchema.shape.color,
    /** The base rate, or the salary of a fixed job. */
    amount: amountSchema,
    extraRates: z.array(extraRateSchema),
    ...payrollSchema.shape,
  })
  .refine(
    form => form.nightStart !== form.nightEnd,
    beside('nightEnd', 'emptyWindow'),
  )
  .refine(
    ({ dailyOtThresholdMin: daily, doubleTimeThresholdMin: double }) =>
      double === null || (daily !== null && double > daily),
    beside('doubleTimeThresholdMin', 'doubleTimeTooEarly'),
  )
  .refine(
    form =>
      !(paysDoubleTime(form) && form.doubleTimeMultiplier < form.otMultiplier),
    beside('doubleTimeMultiplier', 'doubleTimeTooLow'),
  )
  .refine(
    ({ weeklyOtThresholdMin: weekly, overtimePeriod }) =>
      weekly === null || weekly <= (overtimePeriod?.days || 7) * 24 * 60,
    beside('weeklyOtThresholdMin', 'weeklyThresholdRange'),
  );

export type JobForm = z.infer<typeof jobFormSchema>;

export function rateFromForm({ rateId, label, amount }: RateForm): Rate {
  return { id: rateId, label, amounts: [{ from: null, amount }] };
}

export function jobFromForm(
  form: JobForm,
  newId: () => string,
  now: Instant,
): Job {
  const { name, color, amount, extraRates } = form;
  const rules = formRulesSchema.parse(form);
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
    ...payrollSchema.parse(form),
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
    ...payrollSchema.parse(job),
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
