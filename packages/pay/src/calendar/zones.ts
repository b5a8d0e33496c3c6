import type { ClockTime, Instant, LocalDate } from '@shiftworth/records';
import { dateOfDay, dayNumberOf, type DayNumber } from './dates';
import { offsetSpanAt } from './offsets';
import type { Span } from './spans';
import { DAY, HOUR, MINUTE } from './units';

/** What a local clock reads, as milliseconds since it read 1970-01-01 00:00. */
type WallTime = number;

export function localDateOf(instant: Instant, zone: string): LocalDate {
  return dateOfDay(localDayOf(instant, zone));
}

export function localDayOf(instant: Instant, zone: string): DayNumber {
  return Math.floor(wallTimeOf(instant, zone) / DAY);
}

export function clockTimeOf(instant: Instant, zone: string): ClockTime {
  return new Date(wallTimeOf(instant, zone)).toISOString().slice(11, 16);
}

export function sinceMidnight(time: ClockTime): number {
  return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5)) * MINUTE;
}

/** A time the clocks skip moves forward. One they repeat is the first. */
export function instantAt(
  date: LocalDate,
  time: ClockTime,
  zone: string,
): Instant {
  const wallTime = dayNumberOf(date) * DAY + sinceMidnight(time);
  const byOldClock = wallTime - offsetSpanAt(wallTime - DAY, zone).offset;
  const byNewClock = wallTime - offsetSpanAt(wallTime + DAY, zone).offset;
  const showsTime = (instant: Instant) =>
    wallTimeOf(instant, zone) === wallTime;
  return [byOldClock, byNewClock].find(showsTime) ?? byOldClock;
}

/** What the local clock read during the spans. A clock change splits one in two. */
export function onWallClock(spans: readonly Span[], zone: string): Span[] {
  const readings: Span[] = [];
  for (const span of spans) {
    let start = span.start;
    while (start < span.end) {
      const { offset, end: nextChange } = offsetSpanAt(start, zone);
      const end = Math.min(span.end, nextChange);
      readings.push({ start: start + offset, end: end + offset });
      start = end;
    }
  }
  return readings;
}

export function wallTimeOf(instant: Instant, zone: string): WallTime {
  return instant + offsetSpanAt(instant, zone).offset;
}
