import { clockTimeOf, dateOfShift, HOUR, localDateOf } from '@shiftworth/pay';
import type {
  Break,
  ClockTime,
  Instant,
  FinishedBreak,
} from '@shiftworth/records';
import {
  momentOn,
  momentsDuring,
  momentsOn,
  nextMoment,
  snapEnd,
  snapStart,
} from './moments';
import type { BreakForm, ShiftSpan } from './shiftForm';

/** An end that would make a longer break than this overnight was typed back to front. */
const LONGEST_OVERNIGHT_BREAK_MS = 12 * HOUR;

/** Puts each break on the day on which it falls inside the shift. */
export function breaksFromForm(
  forms: BreakForm[],
  shift: ShiftSpan,
  savedBreaks: Break[],
): FinishedBreak[] {
  const placed = forms.map(form => {
    const saved = savedBreaks.find(({ id }) => id === form.id);
    const start = startOf(form, shift, saved);
    return {
      id: form.id,
      paid: form.paid,
      start,
      end: endOf(form.end, start, shift.zone, saved),
      keepsStart: saved && clockTimeOf(saved.start, shift.zone) === form.start,
    };
  });
  return placed
    .map(({ id, paid, start, end, keepsStart }) => {
      const others = keepsStart ? [] : placed.filter(other => other.id !== id);
      const edges = [shift.start, ...others.map(other => other.end)];
      return {
        id,
        paid,
        start: snapStart(start, edges),
        end: snapEnd(end, [shift.end]),
      };
    })
    .sort((a, b) => a.start - b.start);
}

function startOf(form: BreakForm, shift: ShiftSpan, saved?: Break): Instant {
  const [first, second = first] = momentsDuring(
    shift,
    form.start,
    saved?.start,
  );
  const inside = form.onLaterDay ? second : first;
  return inside ?? momentOn(dateOfShift(shift), form.start, shift.zone);
}

function endOf(
  time: ClockTime,
  start: Instant,
  zone: string,
  saved?: Break,
): Instant {
  const savedEnd = saved?.end ?? undefined;
  if (
    savedEnd !== undefined &&
    start === saved?.start &&
    clockTimeOf(savedEnd, zone) === time
  ) {
    return savedEnd;
  }
  const date = localDateOf(start, zone);
  const sameDay = momentsOn(date, time, zone, savedEnd).find(
    moment => moment > start,
  );
  if (sameDay !== undefined) {
    return sameDay;
  }
  const nextDay = nextMoment(start, time, zone, savedEnd);
  return nextDay - start > LONGEST_OVERNIGHT_BREAK_MS
    ? momentOn(date, time, zone)
    : nextDay;
}
