import {
  addDays,
  daysBetween,
  isWithin,
  priceAsEarned,
  sumOf,
  totalsOf,
} from '@shiftworth/pay';
import {
  inForce,
  rateAmountOn,
  type Job,
  type LocalDate,
  type PayRules,
  type Shift,
} from '@shiftworth/records';
import { incomeOf, type WorkingWeek } from './incomeOf';
import { RECENT_WEEKS } from './recentRange';
import { salaryIn } from './salaryIn';

export interface UsualWeek extends WorkingWeek {
  otMultiplier: number;
  /** False when less than a week is logged, and a full-time week stands in. */
  isFromHistory: boolean;
}

const FULL_TIME_HOURS = 40;
const FULL_SHIFT_MIN = 480;
const PERIODS_A_WEEK = { week: 1, month: 12 / 52 };

/**
 * An average recent week of all the jobs, at today's rates. Its rate is the one that
 * gives that week's pay under the main job's overtime, so night pay is part of it.
 */
export function usualWeekOf(
  mainJob: Job,
  jobs: readonly Job[],
  finished: readonly Shift[],
  today: LocalDate,
): UsualWeek {
  const { otMultiplier } = inForce(mainJob.rules, today);
  const weeks = jobs.flatMap(job => averageWeekOf(job, finished, today) ?? []);
  const hours = sumOf(weeks, week => week.hours);
  if (hours === 0) {
    return {
      ...fullTimeWeekOf(mainJob, today),
      otMultiplier,
      isFromHistory: false,
    };
  }
  const overtime = sumOf(weeks, week => week.overtime);
  const pay = sumOf(weeks, week => week.pay);
  const time = { hours, overtimePercent: (overtime / hours) * 100 };
  const rate = pay / incomeOf({ ...time, rate: 1 }, otMultiplier);
  return { ...time, rate, otMultiplier, isFromHistory: true };
}

/** Counts whole weeks back from yesterday, and none from before the job's first shift. */
function averageWeekOf(job: Job, finished: readonly Shift[], today: LocalDate) {
  const all = priceAsEarned([withTermsOf(today, job)], finished, 0);
  const weeks = Math.min(
    RECENT_WEEKS,
    Math.floor(daysBetween(all[0]?.date ?? today, today) / 7),
  );
  const range = { from: addDays(today, -7 * weeks), to: addDays(today, -1) };
  const priced = all.filter(({ date }) => isWithin(date, range));
  if (priced.length === 0) {
    return null;
  }
  const { workedMin, leaveMin, sickMin, otMin, pay, extrasPay } =
    totalsOf(priced);
  return {
    hours: (workedMin + leaveMin + sickMin) / 60 / weeks,
    overtime: otMin / 60 / weeks,
    pay:
      (pay - extrasPay - salaryIn([job], priced)) / weeks +
      weeklySalaryOf(inForce(job.rules, today)),
  };
}

function fullTimeWeekOf(job: Job, today: LocalDate): WorkingWeek {
  const rules = inForce(job.rules, today);
  const amount = rateAmountOn(job, job.defaultRateId, today);
  const rate = {
    hourly: amount,
    shift: (amount * 60) / (rules.dailyOtThresholdMin ?? FULL_SHIFT_MIN),
    fixed: weeklySalaryOf(rules) / FULL_TIME_HOURS,
  }[rules.rateType];
  return { rate, hours: FULL_TIME_HOURS, overtimePercent: 0 };
}

function weeklySalaryOf({
  rateType,
  fixedAmount,
  fixedPeriod,
}: PayRules): number {
  return rateType === 'fixed'
    ? (fixedAmount ?? 0) * PERIODS_A_WEEK[fixedPeriod]
    : 0;
}

/** The job as if the terms of that day had always held. */
function withTermsOf(date: LocalDate, job: Job): Job {
  return {
    ...job,
    rules: [{ ...inForce(job.rules, date), from: null }],
    rates: job.rates.map(rate => ({
      ...rate,
      amounts: [{ ...inForce(rate.amounts, date), from: null }],
    })),
  };
}
