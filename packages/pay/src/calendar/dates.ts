import type { LocalDate } from '@shiftworth/records';
import { DAY } from './units';

/** A date as days since 1970-01-01, for arithmetic. */
export type DayNumber = number;

export const A_SUNDAY = dayNumberOf('1970-01-04');

export function dayNumberOf(date: LocalDate): DayNumber {
  return Date.parse(date) / DAY;
}

export function dateOfDay(day: DayNumber): LocalDate {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumberOf(date) + days);
}

/** A day that the new month lacks becomes its last. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + months;
  return dateOfDay(dayInMonth(year, month, start.getUTCDate()));
}

/** January is 0, and months may overflow the year. A day that the month lacks becomes its last. */
export function dayInMonth(
  year: number,
  month: number,
  day: number,
): DayNumber {
  return (
    Math.min(Date.UTC(year, month, day), Date.UTC(year, month + 1, 0)) / DAY
  );
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return weekdayOfDay(dayNumberOf(date));
}

export function weekdayOfDay(day: DayNumber): number {
  return (((day - A_SUNDAY) % 7) + 7) % 7;
}
