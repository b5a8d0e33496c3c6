import type { Instant, Job, Shift } from '@shiftworth/records';
import { MINUTE } from './calendar/units';
import { amountsOf, type PricedShift } from './pricedShift';
import { createOvertimeTally } from './rules/overtime';
import { payLinesOf } from './rules/payLinesOf';
import { spreadSalary } from './rules/spreadSalary';
import { shiftsInOrder, startOrder } from './time/startOrder';
import { workOf, type Work } from './time/work';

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
  const tally = createOvertimeTally();
  return shiftsInOrder(job, shifts).map(shift => {
    const work = workOf(job, shift, now);
    const otMs = tally.add(work);
    return priceWork(work, otMs);
  });
}

function priceWork(work: Work, otMs: number): PricedShift {
  const lines = payLinesOf(work, otMs);
  const { pay, otPay } = amountsOf(lines);
  return {
    shift: work.shift,
    date: work.date,
    workedMin: work.workedMs / MINUTE,
    breakMin: work.breakMs / MINUTE,
    otMin: otMs / MINUTE,
    nightMin: work.nightMs / MINUTE,
    pay,
    otPay,
    lines,
  };
}

function byStart(a: PricedShift, b: PricedShift): number {
  return startOrder(a.shift, b.shift);
}
