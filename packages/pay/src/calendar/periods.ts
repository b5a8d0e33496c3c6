import type { DateRange, LocalDate } from '@shiftworth/records';
import {
  A_SUNDAY,
  addDays,
  addMonths,
  dateOfDay,
  dayNumberOf,
  daysBetween,
  type DayNumber,
} from './dates';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function periodOf(
  unit: PeriodUnit,
  date: LocalDate,
  weekStartsOn: number,
): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return daysFrom(firstDayOfWeek(dayNumberOf(date), weekStartsOn), 7);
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
  return firstDayOfCycle(day, A_SUNDAY + weekStartsOn, 7);
}

/** Cycles of equal length run end to end, before `anyFirstDay` and after it. */
export function firstDayOfCycle(
  day: DayNumber,
  anyFirstDay: DayNumber,
  days: number,
): DayNumber {
  return anyFirstDay + Math.floor((day - anyFirstDay) / days) * days;
}

export function daysFrom(first: DayNumber, days: number): DateRange {
  return { from: dateOfDay(first), to: dateOfDay(first + days - 1) };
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
