import {
  addDays,
  clockTimeOf,
  datesIn,
  HOUR,
  instantAt,
  localDateOf,
  MINUTE,
} from '@shiftworth/pay';
import type { ClockTime, Instant, LocalDate } from '@shiftworth/records';
import type { ShiftSpan } from './shiftForm';

// A field shows only hours and minutes. `saved` is the exact instant it held before the edit.

function wholeMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE) * MINUTE;
}

/** An unchanged time keeps its instant, or its seconds when moved to another day. */
export function momentOn(
  date: LocalDate,
  time: ClockTime,
  zone: string,
  saved?: Instant,
): Instant {
  if (saved === undefined || clockTimeOf(saved, zone) !== time) {
    return instantAt(date, time, zone);
  }
  return localDateOf(saved, zone) === date
    ? saved
    : instantAt(date, time, zone) + (saved - wholeMinute(saved));
}

/** Two moments when the clocks go back over that time, else one. */
export function momentsOn(
  date: LocalDate,
  time: ClockTime,
  zone: string,
  saved?: Instant,
): Instant[] {
  const first = momentOn(date, time, zone, saved);
  return clockTimeOf(first + HOUR, zone) === time
    ? [first, first + HOUR]
    : [first];
}

/** When the clock next shows `time`. A time not later than `from`'s is on the next day. */
export function nextMoment(
  from: Instant,
  time: ClockTime,
  zone: string,
  saved?: Instant,
): Instant {
  const date = localDateOf(from, zone);
  const readsLater = time > clockTimeOf(from, zone);
  const sameDay = readsLater
    ? momentsOn(date, time, zone, saved)
    : [momentOn(date, time, zone, saved)];
  return (
    sameDay.find(moment => moment > from) ??
    momentOn(addDays(date, 1), time, zone, saved)
  );
}

/** When the clock shows `time` during a shift, at most once a day. */
export function momentsDuring(
  { start, end, zone }: ShiftSpan,
  time: ClockTime,
  saved?: Instant,
): Instant[] {
  const dates = datesIn({
    from: localDateOf(start, zone),
    to: localDateOf(end, zone),
  });
  return dates.flatMap(
    date =>
      momentsOn(date, time, zone, saved).find(
        moment => wholeMinute(start) <= moment && moment < end,
      ) ?? [],
  );
}

/** Moves a start up to the last of the edges that a field shows as the same time. */
export function snapStart(start: Instant, edges: Instant[]): Instant {
  return Math.max(start, ...inSameMinute(start, edges));
}

/** Moves an end back to the first of the edges that a field shows as the same time. */
export function snapEnd(end: Instant, edges: Instant[]): Instant {
  return Math.min(end, ...inSameMinute(end, edges));
}

function inSameMinute(moment: Instant, edges: Instant[]): Instant[] {
  return edges.filter(edge => wholeMinute(edge) === wholeMinute(moment));
}
