import { DAY, MINUTE } from '@shiftworth/pay';
import {
  isAbsence,
  planOf,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import type { ReminderChoices } from './plannedSlots';

/** A shift that is open for this long was probably forgotten. */
export const FORGOTTEN_AFTER_MS = DAY;

/** iOS keeps only 64 pending notifications. Later ones are set as the app is used. */
const MOST_PENDING = 60;

interface DueReminder {
  kind: 'forgotten' | 'plannedStart' | 'plannedEnd';
  at: Instant;
  shift: Shift;
}

/** What the phone should remind of from now on, soonest first. */
export function dueReminders(
  openShift: Shift | null,
  planned: Shift[],
  { leadMin, atEnd }: ReminderChoices,
  now: Instant,
): DueReminder[] {
  const due: DueReminder[] = [];
  const current = openShift && planOf(openShift, planned);
  if (openShift) {
    due.push({
      kind: 'forgotten',
      at: openShift.start + FORGOTTEN_AFTER_MS,
      shift: openShift,
    });
  }
  if (atEnd && current?.end) {
    due.push({ kind: 'plannedEnd', at: current.end, shift: current });
  }
  if (leadMin !== null) {
    for (const shift of planned.filter(
      plan => plan !== current && !isAbsence(plan.type),
    )) {
      due.push({
        kind: 'plannedStart',
        at: shift.start - leadMin * MINUTE,
        shift,
      });
    }
  }
  return due
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}
