import type { DateRange, LocalDate } from '@shiftworth/records';
import {
  addDays,
  addMonths,
  dateOfDay,
  dayNumberOf,
  daysBetween,
  type DayNumber,
} from './dates';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

const A_SUNDAY = dayNumberOf('1970-01-04');

export function periodOf(
  unit: PeriodUnit,
  date: LocalDate,
  weekStartsOn: number,
): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const first = firstDayOfWeek(dayNumberOf(date), weekStartsOn);
      return { from: dateOfDay(first), to: dateOfDay(first + 6) };
    }
    case 'month': {
      const from = `${date.slice(0, 7)}-01`;
      return { from, to: addDays(addMonths(from, 1), -1) };
    }
    case 'year': {
      const year = date.slice(0, 4);
      return { from: `${year}-01-01`, to: `${year}-12-31` };
    }
  }
}

export function firstDayOfWeek(
  day: DayNumber,
  weekStartsOn: number,
): DayNumber {
  const aFirstDay = A_SUNDAY + weekStartsOn;
  return aFirstDay + Math.floor((day - aFirstDay) / 7) * 7;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const length = daysBetween(from, to) + 1;
  return Array.from({ length }, (_, days) => addDays(from, days));
}

export function isWithin(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** The shortest range that holds both. */
export function joinRanges(a: DateRange, b: DateRange): DateRange {
  return {
    from: a.from < b.from ? a.from : b.from,
    to: a.to > b.to ? a.to : b.to,
  };
}
