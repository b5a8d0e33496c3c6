import { revise } from './dated';
import type { LocalDate } from './fields';
import type { Job, Rate } from './job';
import { formRulesSchema, rateFromForm, type JobForm } from './jobForm';
import { payrollSchema } from './payroll';
import type { PayRules } from './payRules';

/** Whether an edit can change what an existing shift pays, so that it needs a date. */
export function changesPay(job: Job, before: JobForm, after: JobForm): boolean {
  return (
    ruleChange(before, after) !== undefined ||
    job.rates.some(rate => newAmount(job, rate, before, after) !== undefined)
  );
}

/** Applies what was edited from a date on, or to all shifts when `from` is null. */
export function reviseJob(
  job: Job,
  before: JobForm,
  after: JobForm,
  from: LocalDate | null,
): Job {
  function reviseRate(rate: Rate): Rate {
    const amount = newAmount(job, rate, before, after);
    const amounts =
      amount === undefined
        ? rate.amounts
        : revise(rate.amounts, { amount }, from);
    if (rate.id === job.defaultRateId) {
      return { ...rate, amounts };
    }
    const edited = extraRateIn(after, rate);
    return edited
      ? { ...rate, amounts, label: edited.label }
      : { ...rate, retired: true };
  }

  const change = ruleChange(before, after);
  const added = after.extraRates.filter(({ rateId }) =>
    job.rates.every(({ id }) => id !== rateId),
  );
  return {
    ...job,
    ...payrollSchema.parse(after),
    name: after.name,
    color: after.color,
    rules: change ? revise(job.rules, change, from) : job.rules,
    rates: [...job.rates.map(reviseRate), ...added.map(rateFromForm)],
  };
}

function ruleChange(
  before: JobForm,
  after: JobForm,
): Partial<PayRules> | undefined {
  const edited = formRulesSchema
    .keyof()
    .options.filter(
      field => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
    );
  const change = Object.fromEntries(edited.map(field => [field, after[field]]));
  if (after.rateType === 'fixed' && isBasePayNew(before, after)) {
    return { ...change, fixedAmount: after.amount };
  }
  return edited.length > 0 ? change : undefined;
}

function newAmount(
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
function isBasePayNew(before: JobForm, after: JobForm): boolean {
  return after.amount !== before.amount || after.rateType !== before.rateType;
}

function extraRateIn(form: JobForm, rate: Rate) {
  return form.extraRates.find(({ rateId }) => rateId === rate.id);
}
