import { HOUR } from '@shiftworth/pay';
import { parseDecimal } from '@shiftworth/records';
import { LONGEST_DATE_OR_TIME } from '../cells/kindOf';
import { durationsIn } from '../cells/lengths';
import { sidesOf } from '../cells/parseClock';
import { parseDate, type WrittenDate } from '../cells/parseDate';
import { parseStamp, type Stamp } from '../cells/parseStamp';
import { plainText } from '../cells/plainText';
import type { Layout } from '../columns/layoutOf';
import type { Row } from '../splitRows';
import type { SkippedRow } from '../types';
import { readBreaks, type WrittenBreaks } from './readBreaks';

/** What a row's cells say, before the rest of the file settles its dates and times. */
export interface WrittenRow {
  line: number;
  date: WrittenDate;
  endDate?: WrittenDate;
  start: Stamp;
  /** Out and in again, for each gap between two stretches of work. */
  between: Stamp[];
  end: Stamp;
  /** A time such as `8.50` in a file that has decimal ones. */
  mayBeDecimal: boolean;
  /** A start such as `2:00`, which is as likely to be in the afternoon. */
  mayStartLater: boolean;
  breaks: WrittenBreaks;
  /** Each length that the row's own hours may mean. */
  durations: number[];
  jobName: string;
  /** NaN when it cannot be read. */
  rate?: number;
  note: string;
}

const TOTAL =
  /^((sub|grand|week|weekly|month|monthly)[ -]?)?(tota+l[es]*|sum|summe|gesamt\w*|som+[ae])\b/;
// "Off" and "-" are no time. "?" and "#REF!" are a time that was lost.
const WRITTEN = /[\d?#]/;
const ONLY_DASHES = /^[\s-]+$/;
const ZERO = /^[0:.,]+$/;

/** Undefined for a row that is no shift: a title, a total, a header or a day off. */
export function readRow(
  { line, cells }: Row,
  layout: Layout,
): WrittenRow | SkippedRow | undefined {
  const slots = timesIn(cells, layout);
  const times = slots.filter(isWritten);
  const stamps = times.map(parseStamp).filter(stamp => stamp !== undefined);
  const start = stamps[0];
  const end = stamps[stamps.length - 1];
  const date = start?.date ?? dateIn(cells[layout.date]);
  const hasNoTimes = times.every(time => ZERO.test(time));

  if (hasNoTimes) {
    const hasHours =
      date &&
      durationsAt(cells, layout.duration).some(Boolean) &&
      !isTotal(cells);
    return hasHours ? { line, reason: 'missingTime' } : undefined;
  }
  if (!date) {
    const isShift = times.length > 1 || isWritten(cells[layout.date]);
    return isShift && !isTotal(cells) ? { line, reason: 'badDate' } : undefined;
  }
  if (!start || !end || stamps.length < times.length) {
    return { line, reason: 'badTime' };
  }
  if (!goesInAndOut(slots)) {
    return { line, reason: 'missingTime' };
  }
  const breaks = readBreaks(cells, layout);
  if (!breaks) {
    return { line, reason: 'badBreak' };
  }
  const rate = rateIn(cells[layout.rate], layout);
  return {
    line,
    date,
    endDate: end.date ?? dateIn(cells[layout.endDate]),
    start,
    between: stamps.slice(1, -1),
    end,
    mayBeDecimal:
      layout.hasDecimalTimes &&
      times.some(time => /^\d+[.,](?!00)\d+$/.test(time)),
    mayStartLater:
      start.clock.isOpen && !start.date && /^[1-5](\D|$)/.test(times[0] ?? ''),
    breaks,
    durations: durationsOf(cells, layout, rate),
    jobName: cells[layout.job]?.replace(ONLY_DASHES, '') ?? '',
    rate,
    note: layout.notes
      .map(index => cells[index]?.trim())
      .filter(Boolean)
      .join('\n'),
  };
}

/** In, out, in, out. A start column with no end column holds both. */
function timesIn(cells: string[], { work }: Layout): string[] {
  const timeAt = (index: number) =>
    shortText(cells[index])
      .replace(/(12 ?)?\bnoon/, '12pm')
      .replace(/(12 ?)?midnight/, '12am');
  return work.flatMap(({ start, end }) =>
    end < 0 ? sidesOf(timeAt(start)) : [timeAt(start), timeAt(end)],
  );
}

function goesInAndOut(slots: string[]): boolean {
  const used = slots
    .map((_, index) => index)
    .filter(index => isWritten(slots[index]));
  return (
    used.length % 2 === 0 && used.every((slot, index) => slot % 2 === index % 2)
  );
}

/** Hours may leave out the overtime beside them, and a "Total" may be the pay. */
function durationsOf(cells: string[], layout: Layout, rate?: number): number[] {
  const hours = durationsAt(cells, layout.duration);
  const withOvertime = durationsAt(cells, layout.overtime).flatMap(overtime =>
    hours.map(ms => ms + overtime),
  );
  const total = parseDecimal(
    cells[layout.duration] ?? '',
    layout.decimalSeparator,
  );
  const paidFor =
    rate && total && hours.length > 0 ? [(total / rate) * HOUR] : [];
  return [...withOvertime, ...hours, ...paidFor];
}

function durationsAt(cells: string[], index: number): number[] {
  return durationsIn(shortText(cells[index]));
}

function dateIn(cell?: string): WrittenDate | undefined {
  const text = shortText(cell);
  return text ? (parseDate(text) ?? parseStamp(text)?.date) : undefined;
}

/** The number in `$21.50` or `14,60 €/h`. */
function rateIn(
  cell: string | undefined,
  { decimalSeparator }: Layout,
): number | undefined {
  const number = /(^[.,]|-[^\d]?)?\d(.*\d)?/.exec(shortText(cell))?.[0];
  return number ? parseDecimal(number, decimalSeparator) : undefined;
}

function shortText(cell?: string): string {
  return cell ? plainText(cell).slice(0, LONGEST_DATE_OR_TIME) : '';
}

function isWritten(text = ''): boolean {
  return WRITTEN.test(text);
}

function isTotal(cells: string[]): boolean {
  return cells.some(cell => TOTAL.test(plainText(cell)));
}
