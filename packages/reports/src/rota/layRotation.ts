import { addMonths, datesIn, daysBetween } from '@shiftworth/pay';
import {
  shiftsOverlap,
  type DateRange,
  type Instant,
  type LocalDate,
  type Rotation,
  type Shift,
  type Template,
} from '@shiftworth/records';
import { shiftFromTemplate, type Planner } from './templates';

const MONTHS_IN_REACH = 24;

export interface Clash {
  shift: Shift;
  other: Shift;
}

export function plannableRange(today: LocalDate): DateRange {
  return {
    from: addMonths(today, -MONTHS_IN_REACH),
    to: addMonths(today, MONTHS_IN_REACH),
  };
}

/** Counts from 0. A rotation that was never laid starts at its beginning. */
export function cycleDayOn(
  { days, firstDay }: Rotation,
  date: LocalDate,
): number {
  const offset = daysBetween(firstDay ?? date, date) % days.length;
  return (offset + days.length) % days.length;
}

export function layRotation(
  rotation: Rotation & { firstDay: LocalDate },
  templates: Template[],
  range: DateRange,
  planner: Planner,
): Shift[] {
  return datesIn(range).flatMap(date => {
    const templateId = rotation.days[cycleDayOn(rotation, date)];
    const template = templates.find(({ id }) => id === templateId);
    return template ? [shiftFromTemplate(template, date, planner)] : [];
  });
}

/** A shift clashes with one that is there already, or with an earlier one of its own list. */
export function separateClashes(
  shifts: Shift[],
  existing: Shift[],
  now: Instant,
) {
  const free: Shift[] = [];
  const clashes: Clash[] = [];
  for (const shift of shifts) {
    const overlaps = (other: Shift) => shiftsOverlap(shift, other, now);
    const other = existing.find(overlaps) ?? free.find(overlaps);
    if (other) {
      clashes.push({ shift, other });
    } else {
      free.push(shift);
    }
  }
  return { free, clashes };
}
