import type { Instant, Job, Shift } from '@shiftworth/records';
import { MINUTE } from './calendar/units';
import type { PayLine } from './payLine';
import { averageBase } from './rules/averageBase';
import { createOvertimeTally } from './rules/overtime';
import { payLinesOf } from './rules/payLinesOf';
import { straightPay } from './rules/straightPay';
import { sumOf } from './sumOf';
import { termsOf } from './terms';
import { clockedSpan } from './time/clockedSpan';
import { shiftsInOrder, startOrder } from './time/startOrder';
import { extendWork, workOf } from './time/work';

export interface CurrentRate {
  /** What an hour earns right now. Null while a flat amount covers it. */
  hourly: number | null;
  /** A premium paid per hour has no multiplier. */
  boosts: Pick<PayLine, 'kind' | 'name' | 'multiplier'>[];
  /** 0 in overtime. Null when it cannot come. */
  minutesUntilOvertime: number | null;
}

/**
 * Prices one more millisecond of work and sees which lines grow. On an unpaid
 * break, or before a rounded start, that is the rate at which work would resume.
 */
export function currentRate(
  job: Job,
  shifts: readonly Shift[],
  openShift: Shift,
  now: Instant,
): CurrentRate {
  const terms = termsOf(job);
  const others = shiftsInOrder(job, shifts)
    .filter(({ id }) => id !== openShift.id)
    .map(shift => workOf(job, terms, shift, now));
  const tally = createOvertimeTally();
  others
    .filter(({ shift }) => startOrder(shift, openShift) < 0)
    .forEach(tally.add);

  const soFar = workOf(job, terms, openShift, now);
  const { end } = clockedSpan(openShift, soFar.rules, now);
  const next = extendWork(soFar, { start: end, end: end + 1 });
  const averageOf = averageBase([...others, next].map(straightPay));
  const overtime = tally.overtimeOf(soFar);
  const running = linesThatGrew(
    payLinesOf(straightPay(soFar), overtime, averageOf),
    payLinesOf(straightPay(next), tally.overtimeOf(next), averageOf),
  );

  return {
    hourly: running.some(({ rate }) => rate === null)
      ? null
      : sumOf(running, ({ rate }) => rate ?? 0),
    boosts: running
      .filter(
        ({ kind, multiplier }) => kind === 'premium' || multiplier !== null,
      )
      .map(({ kind, name, multiplier }) => ({ kind, name, multiplier })),
    minutesUntilOvertime:
      overtime.leftMs === Infinity ? null : overtime.leftMs / MINUTE,
  };
}

function linesThatGrew(before: PayLine[], after: PayLine[]): PayLine[] {
  return after.filter(line => !before.some(old => isUnchanged(old, line)));
}

function isUnchanged(a: PayLine, b: PayLine): boolean {
  return a.kind === b.kind && a.name === b.name && a.minutes === b.minutes;
}
