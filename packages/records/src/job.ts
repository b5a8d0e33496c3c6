import { z } from 'zod';
import { inForce, type Dated, type Versions } from './dated';
import {
  amountSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  type LocalDate,
} from './fields';
import { payrollSchema } from './payroll';
import { payRulesSchema } from './payRules';

const from = localDateSchema.nullable();
const datedAmountSchema = z.object({ from, amount: amountSchema });
const datedRulesSchema = payRulesSchema.extend({ from });

const rateSchema = z.object({
  id: idSchema,
  /** Empty for a job's base rate, which the app names in the user's language. */
  label: z.string(),
  /** Per hour, or per shift when that is the job's rate type. */
  amounts: z.tuple([datedAmountSchema], datedAmountSchema),
  /** Removed by the user, but kept for the shifts that were worked at it. */
  retired: z.boolean().optional(),
});

export const jobSchema = z.object({
  id: idSchema,
  name: nameSchema,
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  defaultRateId: idSchema,
  rates: z.array(rateSchema).min(1),
  rules: z.tuple([datedRulesSchema], datedRulesSchema),
  ...payrollSchema.shape,
  archived: z.boolean(),
  createdAt: instantSchema,
});

export type Rate = z.infer<typeof rateSchema>;
export type Job = z.infer<typeof jobSchema>;

export function jobOf(
  jobs: readonly Job[],
  jobId: string | null | undefined,
): Job | undefined {
  return jobs.find(({ id }) => id === jobId);
}

export function rateAmountOn(
  job: Job,
  rateId: string,
  date: LocalDate,
): number {
  const rate = job.rates.find(({ id }) => id === rateId);
  if (!rate) {
    throw new Error(`Job ${job.id} has no rate ${rateId}`);
  }
  return inForce(rate.amounts, date).amount;
}

/** The rates that a new shift may take. A free user has one a job. */
export function choosableRates(
  job: Job,
  date: LocalDate,
  isPremium: boolean,
): Rate[] {
  const hasChoice = isPremium && inForce(job.rules, date).rateType !== 'fixed';
  return job.rates.filter(
    ({ id, retired }) => id === job.defaultRateId || (hasChoice && !retired),
  );
}

/** The days on which a rate or a rule of the job changed, oldest first. */
export function changeDatesOf({ rules, rates }: Job): LocalDate[] {
  const versions = [...rules, ...rates.flatMap(({ amounts }) => amounts)];
  return [...new Set(versions.flatMap(version => version.from ?? []))].sort();
}

/** The job as if nothing had changed on that date. */
export function withoutChangeOn(job: Job, date: LocalDate): Job {
  function without<T extends Dated>([
    first,
    ...later
  ]: Versions<T>): Versions<T> {
    return [first, ...later.filter(version => version.from !== date)];
  }
  return {
    ...job,
    rules: without(job.rules),
    rates: job.rates.map(rate => ({ ...rate, amounts: without(rate.amounts) })),
  };
}
