import { addDays, localDateOf } from '@shiftworth/pay';
import type { Instant, Shift, FinishedShift } from '@shiftworth/records';
import { breaksFromForm } from './breaksFromForm';
import { momentOn, nextMoment, snapEnd, snapStart } from './moments';
import type { ShiftForm } from './shiftForm';

/** The shift that a form stands for. */
export interface Subject {
  id: string;
  zone: string;
  /** Missing while the shift is new. */
  saved?: Shift;
  /** The saved shift is a plan. */
  planned?: boolean;
  /** A new shift that was added on a day of the calendar, not as a past shift. */
  onChosenDay?: boolean;
}

/**
 * Untouched times keep their exact instants. A changed time in the same minute
 * as a neighbour's edge meets that edge, since the user cannot see its seconds.
 */
export function shiftFromForm(
  form: ShiftForm,
  subject: Subject,
  neighbours: Shift[],
): FinishedShift {
  const { id, zone, saved } = subject;
  const { jobId, rateId, type, note } = form;
  const others = neighbours.filter(
    other => other.jobId === jobId && other.id !== id,
  );
  const start = startOf(form, subject, others);
  const span = { start, end: endOf(form, start, subject, others), zone };
  return {
    // What the form does not show stays as it was.
    ...saved,
    ...span,
    id,
    jobId,
    rateId,
    type,
    note,
    tips: form.tips ?? undefined,
    bonus: form.bonus ?? undefined,
    mileage: form.mileage ?? undefined,
    breaks: breaksFromForm(form.breaks, span, saved?.breaks ?? []),
    // The store stamps the time of the save.
    updatedAt: saved?.updatedAt ?? 0,
  };
}

function startOf(
  form: ShiftForm,
  { zone, saved }: Subject,
  others: Shift[],
): Instant {
  const start = momentOn(form.date, form.start, zone, saved?.start);
  const edges = others.flatMap(other => other.end ?? []);
  return start === saved?.start ? start : snapStart(start, edges);
}

function endOf(
  form: ShiftForm,
  start: Instant,
  { zone, saved }: Subject,
  others: Shift[],
): Instant {
  const savedEnd = saved?.end ?? undefined;
  const first = nextMoment(start, form.end, zone, savedEnd);
  const end = form.extraDay
    ? momentOn(addDays(localDateOf(first, zone), 1), form.end, zone, savedEnd)
    : first;
  const edges = others.map(other => other.start).filter(edge => edge > start);
  return end === savedEnd ? end : snapEnd(end, edges);
}
