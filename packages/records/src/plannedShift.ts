import type { Instant } from './fields';
import { isAbsence, type Shift } from './shift';

const EARLIEST_ARRIVAL_MS = 3 * 3_600_000;

const endOf = ({ start, end }: Pick<Shift, 'start' | 'end'>) => end ?? start;

/** The planned shift that clocking in at this moment would begin: the one that starts nearest. */
export function planDueAt(
  planned: readonly Shift[],
  moment: Instant,
): Shift | undefined {
  return planned
    .filter(
      plan =>
        !isAbsence(plan.type) &&
        plan.start - EARLIEST_ARRIVAL_MS <= moment &&
        moment < endOf(plan),
    )
    .sort((a, b) => Math.abs(a.start - moment) - Math.abs(b.start - moment))[0];
}

/** The planned shift that is being worked. */
export function planOf(
  openShift: Shift,
  planned: readonly Shift[],
): Shift | undefined {
  return planDueAt(
    planned.filter(({ jobId }) => jobId === openShift.jobId),
    openShift.start,
  );
}

/**
 * What is left of a plan that a worked shift overlaps. Nothing, if they are
 * mostly the same hours. A shift that only runs into the plan shortens it.
 */
export function restOfPlan(plan: Shift, worked: Shift): Shift | null {
  const shared =
    Math.min(endOf(plan), endOf(worked)) - Math.max(plan.start, worked.start);
  const shorter = Math.min(
    endOf(plan) - plan.start,
    endOf(worked) - worked.start,
  );
  if (shared >= shorter / 2) {
    return null;
  }
  const rest =
    worked.start < plan.start
      ? { start: endOf(worked), end: endOf(plan) }
      : { start: plan.start, end: worked.start };
  const breaks = plan.breaks.filter(
    pause => pause.start >= rest.start && endOf(pause) <= rest.end,
  );
  return { ...plan, ...rest, breaks };
}
