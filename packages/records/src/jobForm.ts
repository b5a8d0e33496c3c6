import { z } from 'zod';
import { inForce, revise } from './dated';
import { amountSchema, type Instant, type LocalDate } from './fields';
import { jobSchema, rateAmountOn, type Job } from './job';
import { payRulesSchema, type PayRules } from './payRules';

const formRulesSchema = payRulesSchema.omit({ fixedAmount: true });

/** A job as the user fills it in: one set of terms, without their history. */
export const jobFormSchema = formRulesSchema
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
  };
}

/** Whether an edit can change what a shift pays, so that it needs a date. */
export function changesPay(before: JobForm, after: JobForm): boolean {
  return (
    before.amount !== after.amount ||
    Object.keys(changedRules(before, after)).length > 0
  );
}

/** Applies what was edited from a date on, or to all shifts when `from` is null. */
export function reviseJob(
  job: Job,
  before: JobForm,
  after: JobForm,
  from: LocalDate | null,
): Job {
  const { name, color, amount, rateType } = after;
  const amountIsNew = amount !== before.amount || rateType !== before.rateType;
  const ruleChange = {
    ...changedRules(before, after),
    ...(amountIsNew && rateType === 'fixed' && { fixedAmount: amount }),
  };
  return {
    ...job,
    name,
    color,
    rules:
      Object.keys(ruleChange).length > 0
        ? revise(job.rules, ruleChange, from)
        : job.rules,
    rates: job.rates.map(rate =>
      amountIsNew && rateType !== 'fixed' && rate.id === job.defaultRateId
        ? { ...rate, amounts: revise(rate.amounts, { amount }, from) }
        : rate,
    ),
  };
}

function changedRules(before: JobForm, after: JobForm): Partial<PayRules> {
  const changed = formRulesSchema
    .keyof()
    .options.filter(
      field => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
    );
  return Object.fromEntries(changed.map(field => [field, after[field]]));
}
