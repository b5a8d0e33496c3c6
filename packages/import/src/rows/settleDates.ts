import type { LocalDate } from '@shiftworth/records';
import {
  calendarDateOf,
  monthAndDayOf,
  type WrittenDate,
} from '../cells/parseDate';
import type { Answers, DateOrder, Question } from '../types';

export type DateReader = (date: WrittenDate) => LocalDate | undefined;
type DateQuestion = Extract<Question, { example: string }>;

const HALF_YEAR = 6;
const A_LEAP_YEAR = 2024;

/** Decides for the whole file how its dates are read, or asks. */
export function settleDates(
  dates: WrittenDate[],
  answers: Answers,
  today: LocalDate,
): DateReader | DateQuestion {
  const thisYear = Number(today.slice(0, 4));
  const open = dates.filter(date => !date.order);
  if (isYearFirst(open)) {
    return date =>
      calendarDateOf(
        date.order ? date : asYearFirst(date),
        'dayFirst',
        thisYear,
      );
  }
  const dayFirst = open.filter(
    ({ first, second }) => first > 12 && first <= 31 && second <= 12,
  ).length;
  const monthFirst = open.filter(
    ({ first, second }) => second > 12 && second <= 31 && first <= 12,
  ).length;
  const order =
    answers.dateOrder ?? (monthFirst > dayFirst ? 'monthFirst' : 'dayFirst');

  const yearless = dates.filter(date => date.year === undefined);
  if (yearless[0] && answers.year === undefined) {
    const isToCome =
      (calendarDateOf(yearless[0], order, thisYear) ?? today) > today;
    return {
      ask: 'year',
      example: yearless[0].text,
      suggested: isToCome ? thisYear - 1 : thisYear,
    };
  }

  const firstYear = answers.year ?? thisYear;
  const isDecided =
    answers.dateOrder || (dayFirst === 0) !== (monthFirst === 0);
  const question = isDecided ? undefined : orderQuestion(open, firstYear);
  const years = yearsOf(
    yearless.filter(date => calendarDateOf(date, order, A_LEAP_YEAR)),
    order,
    firstYear,
  );
  return (
    question ??
    (date => calendarDateOf(date, order, years.get(date) ?? firstYear))
  );
}

/** `26-03-16`, `26-03-17`, `26-03-18`: nobody works one day of the month, year after year. */
function isYearFirst(dates: WrittenDate[]): boolean {
  const countOf = (part: 'first' | 'year') =>
    new Set(dates.map(date => date[part])).size;
  return (
    dates.every(({ first, text }) => first > 12 && !/\d{4}/.test(text)) &&
    countOf('year') > 2 * countOf('first')
  );
}

function asYearFirst(date: WrittenDate): WrittenDate {
  return { ...date, year: 2000 + date.first, first: (date.year ?? 0) % 100 };
}

function orderQuestion(
  dates: WrittenDate[],
  year: number,
): DateQuestion | undefined {
  for (const date of dates) {
    const dayFirst = calendarDateOf(date, 'dayFirst', year);
    const monthFirst = calendarDateOf(date, 'monthFirst', year);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { ask: 'dateOrder', example: date.text, dayFirst, monthFirst };
    }
  }
  return undefined;
}

/** The year turns where the months jump against the way that the file runs. */
function yearsOf(
  dates: WrittenDate[],
  order: DateOrder,
  firstYear: number,
): Map<WrittenDate, number> {
  const months = dates.map(date => {
    const { month, day } = monthAndDayOf(date, order);
    return month + day / 32;
  });
  const steps = months.map(
    (month, index) => month - (months[index - 1] ?? month),
  );
  const isJump = (step: number) => Math.abs(step) > HALF_YEAR;
  const trend = steps.reduce(
    (sum, step) => sum + Math.sign(isJump(step) ? -step : step),
    0,
  );
  const direction = trend < 0 ? -1 : 1;
  let year = firstYear;
  return new Map(
    dates.map((date, index) => {
      year += (steps[index] ?? 0) * direction < -HALF_YEAR ? direction : 0;
      return [date, year];
    }),
  );
}
