import { daysBetween, lengthOf, MINUTE, SECOND } from '@shiftworth/pay';
import { breakInMiddle, type LocalDate } from '@shiftworth/records';
import type { Stamp } from '../cells/parseStamp';
import type { SkippedRow } from '../types';
import { chooseOption, type Option } from './chooseOption';
import { onTimeline, zoneFinder } from './onTimeline';
import { readingsOf, type Reading } from './readingsOf';
import type { WrittenRow } from './readRow';
import type { DateReader } from './settleDates';

/** A row whose start, end and breaks are instants. */
export interface TimedRow extends Reading {
  row: WrittenRow;
  date: LocalDate;
  zone: string;
  hasUnshownBreak: boolean;
}

/** Gives the function that settles a row's times, by the habits of the whole file. */
export function rowTimer(
  rows: WrittenRow[],
  dateOf: DateReader,
  homeZone: string,
) {
  const shows24Hours = ({ clock }: Stamp) => !clock.isOpen && !clock.hasAmPm;
  const has24Hours = rows.some(
    ({ start, end }) => shows24Hours(start) || shows24Hours(end),
  );
  const zoneOf = zoneFinder(homeZone);

  return (row: WrittenRow): TimedRow | SkippedRow => {
    const { line } = row;
    const date = dateOf(row.date);
    const endDate = row.endDate && dateOf(row.endDate);
    if (!date || (row.endDate && !endDate)) {
      return { line, reason: 'badDate' };
    }
    const zone = zoneOf(date, row.start);
    if (!zone) {
      return { line, reason: 'badTime' };
    }
    const endDay = endDate ? daysBetween(date, endDate) : undefined;
    const readings = readingsOf(row, has24Hours, endDay);
    if (readings.length === 0) {
      return { line, reason: 'unclearTime' };
    }
    const options = readings.flatMap(reading =>
      row.breaks.lengths.map(length => ({
        times: onTimeline(reading, row, date, zone),
        wallMs: reading.end - reading.start,
        breakMs: untimedMs(length, reading),
        hasUnshownBreak: false,
      })),
    );
    const option = chooseOption(options, row);
    if (typeof option === 'string') {
      return { line, reason: option };
    }
    const times = withLengthBreak(option);
    if (!times) {
      return { line, reason: 'badBreak' };
    }
    const { start, end, breaks } = times;
    const { hasUnshownBreak } = option;
    return { row, date, zone, start, end, breaks, hasUnshownBreak };
  };
}

/** A length beside timed breaks usually repeats their total. */
function untimedMs(lengthMs: number, { breaks }: Reading): number {
  return Math.abs(lengthMs - lengthOf(breaks)) < MINUTE
    ? 0
    : Math.round(lengthMs / SECOND) * SECOND;
}

/** Undefined when the break does not fit. */
function withLengthBreak({ times, breakMs }: Option): Reading | undefined {
  if (breakMs === 0) {
    return times;
  }
  const added = breakInMiddle(times, breakMs);
  if (added.end - added.start < breakMs || breakMs >= times.end - times.start) {
    return undefined;
  }
  return {
    ...times,
    breaks: [...times.breaks, added].sort((a, b) => a.start - b.start),
  };
}
