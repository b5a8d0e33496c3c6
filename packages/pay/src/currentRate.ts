import type { Instant, Job, Shift } from '@shiftworth/records';
import { MINUTE } from './calendar/units';
import type { PayLine, PayLineKind } from './payLine';
import { createOvertimeTally } from './rules/overtime';
import { payLinesOf } from './rules/payLinesOf';
import { sumOf } from './sumOf';
import { shiftsInOrder, startOrder } from './time/startOrder';
import { extendWork, workOf } from './time/work';

export interface CurrentRate {
  /** What an hour earns right now. Null while a flat amount covers it. */
  hourly: number | null;
  boosts: { kind: PayLineKind; multiplier: number }[];
  /** 0 in overtime. Null when it cannot come. */
  minutesUntilOvertime: number | null;
}

/**
 * Prices one more millisecond of work and sees which lines grow. On a break,
 * that is the rate at which work would resume.
 */
export function currentRate(
  job: Job,
  shifts: readonly Shift[],
  openShift: Shift,
  now: Instant,
): CurrentRate {
  const tally = createOvertimeTally();
  const earlier = shifts.filter(shift => startOrder(shift, openShift) < 0);
  for (const shift of shiftsInOrder(job, earlier)) {
    tally.add(workOf(job, shift, now));
  }

  const start = Math.max(now, openShift.start);
  const soFar = workOf(job, openShift, now);
  const next = extendWork(soFar, { start, end: start + 1 });
  const running = linesThatGrew(
    payLinesOf(soFar, tally.overtimeOf(soFar)),
    payLinesOf(next, tally.overtimeOf(next)),
  );
  const leftMs = Math.max(0, tally.allowanceOf(soFar) - soFar.workedMs);

  return {
    hourly: running.some(({ rate }) => rate === null)
      ? null
      : sumOf(running, ({ rate }) => rate ?? 0),
    boosts: running.flatMap(({ kind, multiplier }) =>
      multiplier === null ? [] : [{ kind, multiplier }],
    ),
    minutesUntilOvertime: leftMs === Infinity ? null : leftMs / MINUTE,
  };
}

function linesThatGrew(before: PayLine[], after: PayLine[]): PayLine[] {
  return after.filter(line => {
    const earlier = before.find(({ kind }) => kind === line.kind);
    return line.minutes > (earlier?.minutes ?? 0);
  });
}
