import {
  inForce,
  keepComingChanges,
  revise,
  type Dated,
  type Versions,
} from './dated';
import type { LocalDate } from './fields';
import type { Job, Rate } from './job';
import { extraRateIn, isBasePayNew, newAmount, ruleChange } from './jobEdit';
import { rateFromForm, type JobForm } from './jobForm';
import { payrollSchema } from './payroll';
import { paidPer } from './payRules';

interface JobEdit {
  /** The form as it opened, with the terms in force `today`. */
  before: JobForm;
  after: JobForm;
  today: LocalDate;
  /** Null is all shifts. */
  from: LocalDate | null;
}

/** Applies only what was edited, so that everything else keeps its history. */
export function reviseJob(job: Job, edit: JobEdit): Job {
  const { after } = edit;
  const added = after.extraRates.filter(({ rateId }) =>
    job.rates.every(({ id }) => id !== rateId),
  );
  return {
    ...job,
    ...payrollSchema.parse(after),
    name: after.name,
    color: after.color,
    rules: reviseRules(job, edit),
    rates: [
      ...job.rates.map(rate => reviseRate(job, rate, edit)),
      ...added.map(rateFromForm),
    ],
  };
}

function reviseRules(job: Job, edit: JobEdit): Job['rules'] {
  const { before, after, from } = edit;
  const { rateType, fixedPeriod, amount } = after;
  const change = ruleChange(before, after);
  let rules = change ? revise(job.rules, change, from) : job.rules;
  if (changesBasis(job, edit)) {
    rules = revise(rules, { rateType }, from);
  }
  if (rateType === 'fixed' && isBasePayNew(before, after)) {
    const salary = { fixedAmount: amount, fixedPeriod };
    rules = revise(rules, salary, amountFrom(job, edit));
  }
  return withComingChanges(rules, job.rules, job, edit);
}

function reviseRate(job: Job, rate: Rate, edit: JobEdit): Rate {
  const amount = newAmount(job, rate, edit.before, edit.after);
  const revised =
    amount === undefined
      ? rate.amounts
      : revise(rate.amounts, { amount }, amountFrom(job, edit));
  const amounts = withComingChanges(revised, rate.amounts, job, edit);
  if (rate.id === job.defaultRateId) {
    return { ...rate, amounts };
  }
  const edited = extraRateIn(edit.after, rate);
  return edited
    ? { ...rate, amounts, label: edited.label }
    : { ...rate, retired: true };
}

/** A change that is still to come stays, unless its amounts would now mean something else. */
function withComingChanges<T extends Dated>(
  revised: Versions<T>,
  original: Versions<T>,
  job: Job,
  edit: JobEdit,
): Versions<T> {
  return changesBasis(job, edit)
    ? revised
    : keepComingChanges(revised, original, firstDayAhead(edit));
}

/** Whether the edit changes what the amount is for, as from an hour to a shift. */
function changesBasis(job: Job, edit: JobEdit): boolean {
  const otherwise = inForce(job.rules, firstDayAhead(edit));
  return (
    isBasePayNew(edit.before, edit.after) &&
    paidPer(edit.after) !== paidPer(otherwise)
  );
}

function firstDayAhead({ today, from }: JobEdit): LocalDate {
  return from !== null && from > today ? from : today;
}

/** A corrected amount per shift must not reach back to when the job paid per hour. */
function amountFrom(job: Job, edit: JobEdit): LocalDate | null {
  if (changesBasis(job, edit)) {
    return edit.from;
  }
  const past = job.rules.filter(
    ({ from }) => from === null || from <= edit.today,
  );
  const lastOnOtherBasis = past
    .map(rules => paidPer(rules) === paidPer(edit.after))
    .lastIndexOf(false);
  const since = past[lastOnOtherBasis + 1]?.from ?? null;
  return since !== null && (edit.from === null || edit.from < since)
    ? since
    : edit.from;
}
