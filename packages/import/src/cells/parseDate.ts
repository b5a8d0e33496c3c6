import { addDays } from '@shiftworth/pay';
import type { LocalDate } from '@shiftworth/records';
import type { DateOrder } from '../types';
import { monthNamed } from './monthNamed';

/** A date as far as its own cell tells. */
export interface WrittenDate {
  text: string;
  year?: number;
  first: number;
  second: number;
  /** Missing when the rest of the file has to decide. */
  order?: DateOrder;
}

const YEAR_FIRST =
  /^\D*(\d{4})(?:[/.-] ?(\d\d?)[/.-] ?(\d\d?)|(\d\d)(\d\d))\D*$/;
const YEAR_LAST = /^\D*(\d\d?)[/.-] ?(\d\d?)(?:[/. -] ?(\d{4}|\d\d))?\D*$/;
const SERIAL = /^[3-6]\d{4}([.,]0+)?$/;
const SERIAL_ZERO = '1899-12-30';

/** Reads plain text. Words around the date, such as a weekday, are passed over. */
export function parseDate(text: string): WrittenDate | undefined {
  const iso = YEAR_FIRST.exec(
    SERIAL.test(text) ? addDays(SERIAL_ZERO, parseInt(text, 10)) : text,
  );
  if (iso) {
    return {
      text,
      year: Number(iso[1]),
      first: Number(iso[2] ?? iso[4]),
      second: Number(iso[3] ?? iso[5]),
      order: 'monthFirst',
    };
  }
  const local = YEAR_LAST.exec(text);
  return local
    ? {
        text,
        year: fullYear(local[3]),
        first: Number(local[1]),
        second: Number(local[2]),
      }
    : parseWithMonthName(text);
}

function parseWithMonthName(text: string): WrittenDate | undefined {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  if (!day || day.length > 2 || numbers.length > 2) {
    return undefined;
  }
  // The last, because a "mar" in front may be Tuesday.
  const month = text
    .match(/[a-z]+/g)
    ?.map(monthNamed)
    .filter(Boolean)
    .pop();
  return month
    ? {
        text,
        year: fullYear(year),
        first: Number(day),
        second: month,
        order: 'dayFirst',
      }
    : undefined;
}

function fullYear(digits?: string): number | undefined {
  if (digits?.length === 2) {
    return Number(digits) + (digits < '70' ? 2000 : 1900);
  }
  return digits ? Number(digits) : undefined;
}

export function monthAndDayOf(
  { first, second, order }: WrittenDate,
  fileOrder: DateOrder,
) {
  return (order ?? fileOrder) === 'dayFirst'
    ? { month: second, day: first }
    : { month: first, day: second };
}

/** Undefined when the calendar has no such day. */
export function calendarDateOf(
  date: WrittenDate,
  fileOrder: DateOrder,
  missingYear: number,
): LocalDate | undefined {
  const year = date.year ?? missingYear;
  const { month, day } = monthAndDayOf(date, fileOrder);
  const exists =
    year >= 1970 &&
    year < 2100 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return exists ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : undefined;
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}
