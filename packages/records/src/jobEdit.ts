import { changedFields } from './dated';
import type { Job, Rate } from './job';
import { formRulesSchema, type JobForm } from './jobForm';
import { paidPer, type PayRules } from './payRules';

// What differs between a job's form as it opened and as it is saved.

/** Whether an edit can change what an existing shift pays, so that it needs a date. */
export function changesPay(job: Job, before: JobForm, after: JobForm): boolean {
  return (
    isBasePayNew(before, after) ||
    ruleChange(before, after) !== undefined ||
    job.rates.some(rate => newAmount(job, rate, before, after) !== undefined)
  );
}

export function ruleChange(
  before: JobForm,
  after: JobForm,
): Partial<PayRules> | undefined {
  const change = changedFields(
    formRulesSchema.parse(before),
    formRulesSchema.parse(after),
  );
  return Object.keys(change).length > 0 ? change : undefined;
}

export function newAmount(
  job: Job,
  rate: Rate,
  before: JobForm,
  after: JobForm,
): number | undefined {
  if (rate.id === job.defaultRateId) {
    return after.rateType !== 'fixed' && isBasePayNew(before, after)
      ? after.amount
      : undefined;
  }
  const amount = extraRateIn(after, rate)?.amount;
  return amount === extraRateIn(before, rate)?.amount ? undefined : amount;
}

/** The same number means something else under another rate type. */
export function isBasePayNew(before: JobForm, after: JobForm): boolean {
  return after.amount !== before.amount || paidPer(after) !== paidPer(before);
}

export function extraRateIn(form: JobForm, rate: Rate) {
  return form.extraRates.find(({ rateId }) => rateId === rate.id);
}
