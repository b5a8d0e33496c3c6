import { clockTimeOf, MINUTE } from '@shiftworth/pay';
import {
  choosableRates,
  inForce,
  isAbsence,
  jobOf,
  LIMITS,
  withAutomaticBreak,
  type FinishedShift,
  type Job,
  type LocalDate,
  type Shift,
  type Template,
} from '@shiftworth/records';
import { instantAfter, wallMinutesBetween } from './wallClock';

export interface Planner {
  jobs: Job[];
  zone: string;
  isPremium: boolean;
  newId(): string;
}

export function templateFromShift({
  jobId,
  rateId,
  type,
  start,
  end,
  zone,
  breaks,
}: FinishedShift): Omit<Template, 'id' | 'name'> {
  const lengthMin = Math.min(
    Math.max(wallMinutesBetween(start, end, zone), 1),
    LIMITS.shiftHours * 60,
  );
  const spans = breaks.map(pause => {
    const afterMin = wallMinutesBetween(start, pause.start, zone);
    return {
      start: afterMin,
      end: afterMin + Math.round((pause.end - pause.start) / MINUTE),
      paid: pause.paid ?? false,
    };
  });
  return {
    jobId,
    rateId,
    type,
    start: clockTimeOf(start, zone),
    lengthMin,
    breaks: fitBetween(0, lengthMin, spans).map(span => ({
      afterMin: span.start,
      lengthMin: span.end - span.start,
      paid: span.paid,
    })),
  };
}

export function shiftFromTemplate(
  template: Template,
  date: LocalDate,
  { jobs, zone, isPremium, newId }: Planner,
): FinishedShift {
  const { jobId, type, lengthMin } = template;
  const job = jobOf(jobs, jobId);
  if (!job) {
    throw new Error(`Template ${template.id} has no job`);
  }
  const after = (minutes: number) =>
    instantAfter(date, template.start, minutes, zone);
  const start = after(0);
  // A start that the clocks skip moves forward, and can pass a short shift's end.
  const end =
    after(lengthMin) > start ? after(lengthMin) : start + lengthMin * MINUTE;
  const breaks = template.breaks.map(pause => ({
    id: newId(),
    start: after(pause.afterMin),
    end: after(pause.afterMin) + pause.lengthMin * MINUTE,
    paid: pause.paid,
  }));
  const shift = {
    id: newId(),
    jobId,
    rateId: plannedRateId(job, template.rateId, date, isPremium),
    start,
    end,
    zone,
    type,
    note: '',
    breaks: fitBetween(start, end, breaks),
    updatedAt: start,
  };
  const { autoBreak } = inForce(job.rules, date);
  return isAbsence(type)
    ? shift
    : withAutomaticBreak(shift, autoBreak, newId());
}

/** An extra rate gives way to the base rate once it cannot be chosen. */
export function plannedRateId(
  job: Job,
  rateId: string,
  date: LocalDate,
  isPremium: boolean,
): string {
  return choosableRates(job, date, isPremium).some(({ id }) => id === rateId)
    ? rateId
    : job.defaultRateId;
}

export function matchesTemplate(
  { jobId, type, start, end, zone }: Shift,
  template: Template,
): boolean {
  return (
    jobId === template.jobId &&
    type === template.type &&
    clockTimeOf(start, zone) === template.start &&
    wallMinutesBetween(start, end ?? start, zone) === template.lengthMin
  );
}

/** Rounding or a clock change can push breaks into each other, or out of the shift. */
function fitBetween<T extends { start: number; end: number }>(
  from: number,
  to: number,
  spans: T[],
): T[] {
  const fitted: T[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const start = Math.max(span.start, fitted[fitted.length - 1]?.end ?? from);
    const end = Math.min(start + span.end - span.start, to);
    if (start < end) {
      fitted.push({ ...span, start, end });
    }
  }
  return fitted;
}
