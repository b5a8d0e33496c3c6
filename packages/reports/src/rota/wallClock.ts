import {
  addDays,
  clockTimeOf,
  daysBetween,
  instantAt,
  localDateOf,
  MINUTE,
  sinceMidnight,
} from '@shiftworth/pay';
import type { ClockTime, Instant, LocalDate } from '@shiftworth/records';

export const DAY_MIN = 24 * 60;

export function timeAfter(time: ClockTime, minutes: number): ClockTime {
  return clockTimeOf((minuteOfDay(time) + minutes) * MINUTE, 'UTC');
}

/** Less than a day. An earlier time is on the next day. */
export function minutesUntil(from: ClockTime, to: ClockTime): number {
  return (minuteOfDay(to) - minuteOfDay(from) + DAY_MIN) % DAY_MIN;
}

/** When the clock has moved on by `minutes`, whatever time has really passed. */
export function instantAfter(
  date: LocalDate,
  time: ClockTime,
  minutes: number,
  zone: string,
): Instant {
  const days = Math.floor((minuteOfDay(time) + minutes) / DAY_MIN);
  return instantAt(addDays(date, days), timeAfter(time, minutes), zone);
}

export function wallMinutesBetween(
  from: Instant,
  to: Instant,
  zone: string,
): number {
  return (
    daysBetween(localDateOf(from, zone), localDateOf(to, zone)) * DAY_MIN +
    minuteOfDay(clockTimeOf(to, zone)) -
    minuteOfDay(clockTimeOf(from, zone))
  );
}

function minuteOfDay(time: ClockTime): number {
  return sinceMidnight(time) / MINUTE;
}
