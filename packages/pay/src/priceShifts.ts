import type { Instant, Job, Shift } from '@shiftworth/records';
import { pricedShiftOf, type PricedShift } from './pricedShift';
import { averageBase } from './rules/averageBase';
import { createOvertimeTally } from './rules/overtime';
import { payLinesOf } from './rules/payLinesOf';
import { spreadSalary } from './rules/spreadSalary';
import { straightPay } from './rules/straightPay';
import { termsOf } from './terms';
import { shiftsInOrder, startOrder } from './time/startOrder';
import { workOf } from './time/work';

/**
 * Prices the given jobs' shifts, in start order. Whatever is open runs to `now`.
 * A shift's pay depends on its neighbours: pass all those in `pricingRange`.
 */
export function priceShifts(
  jobs: readonly Job[],
  shifts: readonly Shift[],
  now: Instant,
): PricedShift[] {
  return jobs
    .flatMap(job => spreadSalary(job, priceJob(job, shifts, now)))
    .sort(byStart);
}

/**
 * The same, but a fixed job earns at its hourly base, so that the first second
 * of a month does not show the whole salary.
 */
export function priceAsEarned(
  jobs: readonly Job[],
  shifts: readonly Shift[],
  now: Instant,
): PricedShift[] {
  return jobs.flatMap(job => priceJob(job, shifts, now)).sort(byStart);
}

function priceJob(
  job: Job,
  shifts: readonly Shift[],
  now: Instant,
): PricedShift[] {
  const terms = termsOf(job);
  const straight = shiftsInOrder(job, shifts).map(shift =>
    straightPay(workOf(job, terms, shift, now)),
  );
  const averageOf = averageBase(straight);
  const tally = createOvertimeTally();
  return straight.map(pay => {
    const overtime = tally.add(pay.work);
    const lines = payLinesOf(pay, overtime, averageOf);
    return pricedShiftOf(pay.work, overtime.otMs, lines);
  });
}

function byStart(a: PricedShift, b: PricedShift): number {
  return startOrder(a.shift, b.shift);
}
