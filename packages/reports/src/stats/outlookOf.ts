import {
  dateOfShift,
  datesIn,
  daysBetween,
  periodOf,
  pricingRange,
} from '@shiftworth/pay';
import {
  isAbsence,
  LONGEST_SHIFT_MS,
  planOf,
  type Instant,
  type Job,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import { expectedShifts } from './expectedShifts';
import { moveShift } from './moveShift';
import { workPatternOf, type WorkPattern } from './workPatternOf';

export interface Records {
  finished: readonly Shift[];
  planned: readonly Shift[];
  openShift: Shift | null;
  today: LocalDate;
  now: Instant;
}

const ROTA_REACH_DAYS = 7;
const FEWEST_IN_A_ROTA = 2;

/** A job's shifts that are not earned yet: the open one, the planned ones, and the pattern on other days. */
export function outlookOf(
  job: Job,
  { finished, planned, openShift, today, now }: Records,
) {
  const own = finished.filter(({ jobId }) => jobId === job.id);
  const plans = planned.filter(({ jobId }) => jobId === job.id);
  const pattern = workPatternOf(own, today);
  const known =
    openShift?.jobId === job.id
      ? withOpenShift(plans, openShift, pattern, now)
      : plans;

  const taken = new Set([...own, ...known].map(dateOfShift));
  // Runs past the month's end, since a weekly salary is shared with the days there.
  const { to } = pricingRange([job], periodOf('month', today, 0));
  const freeDates = datesIn({ from: today, to }).filter(
    date => !taken.has(date) && !isInRota(date, plans),
  );
  const expected = pattern ? expectedShifts(pattern, freeDates) : [];
  return { job, pattern, plans, shifts: [...known, ...expected] };
}

/** Among planned shifts, a day without one is a day off. A lone extra shift says nothing about other days. */
function isInRota(date: LocalDate, plans: Shift[]): boolean {
  const nearby = plans.filter(
    plan =>
      !isAbsence(plan.type) &&
      Math.abs(daysBetween(date, dateOfShift(plan))) <= ROTA_REACH_DAYS,
  );
  return nearby.length >= FEWEST_IN_A_ROTA;
}

function withOpenShift(
  plans: Shift[],
  open: Shift,
  pattern: WorkPattern | null,
  now: Instant,
): Shift[] {
  const plan = planOf(open, plans);
  const running =
    plan && (plan.end ?? now) > now
      ? { ...open, end: plan.end, breaks: plan.breaks }
      : onceFinished(open, plan ? null : pattern, now);
  return [running, ...plans.filter(other => other !== plan)];
}

/** The shift on the clock lasts as long as a middling one of its type, or else until now. */
function onceFinished(
  open: Shift,
  pattern: WorkPattern | null,
  now: Instant,
): Shift {
  const lengthOf = ({ start, end }: Shift) => (end ?? now) - start;
  const alike = (pattern?.days.flat() ?? [])
    .filter(({ type }) => type === open.type)
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const usual = alike[Math.floor(alike.length / 2)];
  return usual && lengthOf(usual) > lengthOf(open)
    ? { ...moveShift(usual, open.start), rateId: open.rateId, zone: open.zone }
    : { ...open, end: Math.min(now, open.start + LONGEST_SHIFT_MS) };
}
