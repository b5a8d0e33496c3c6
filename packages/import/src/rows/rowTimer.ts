import { DAY, daysBetween, HOUR, MINUTE, SECOND } from '@shiftworth/pay';
import { breakInMiddle, type LocalDate } from '@shiftworth/records';
import type { Stamp } from '../cells/parseStamp';
import type { SkippedRow, SkipReason } from '../types';
import { chooseOption, type Option } from './chooseOption';
import { onTimeline, zoneFinder } from './onTimeline';
import { lengthOf, readingsOf, type Reading } from './readingsOf';
import type { WrittenRow } from './readRow';
import type { DateReader } from './settleDates';

/** A row whose start, end and breaks are instants. */
export interface TimedRow extends Reading {
  row: WrittenRow;
  date: LocalDate;
  zone: string;
}

const LONGEST_LIKELY_MS = 16 * HOUR;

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
    const readings = readingsOf(
      row,
      endDate ? daysBetween(date, endDate) : undefined,
    );
    const isStartOpen =
      row.mayStartLater && !has24Hours && !row.end.clock.hasAmPm;
    const isUnchecked =
      row.durations.length === 0 && !endDate && !isLikely(readings, has24Hours);
    if (row.mayBeDecimal || isStartOpen || isUnchecked) {
      return { line, reason: 'unclearTime' };
    }
    const options = readings.flatMap(reading =>
      row.breaks.lengths.map(length => ({
        times: onTimeline(reading, row, date, zone),
        wallMs: reading.end - reading.start,
        // A length beside timed breaks usually repeats their total.
        breakMs:
          Math.abs(length - lengthOf(reading.breaks)) < MINUTE
            ? 0
            : Math.round(length / SECOND) * SECOND,
      })),
    );
    const option = chooseOption(options, row);
    const times = typeof option === 'string' ? option : withLengthBreak(option);
    return typeof times === 'string'
      ? { line, reason: times }
      : {
          row,
          date,
          zone,
          start: times.start,
          end: times.end,
          breaks: times.breaks,
        };
  };
}

/** Whether the times can be taken as written, with nothing to check them against. */
function isLikely(
  [literal, short]: [Reading, Reading?],
  has24Hours: boolean,
): boolean {
  const length = literal.end - literal.start;
  return short ? has24Hours && length <= LONGEST_LIKELY_MS : length < DAY;
}

function withLengthBreak({ times, breakMs }: Option): Reading | SkipReason {
  if (breakMs === 0) {
    return times;
  }
  const added = breakInMiddle(times, breakMs);
  if (added.end - added.start < breakMs || breakMs >= times.end - times.start) {
    return 'badBreak';
  }
  return {
    ...times,
    breaks: [...times.breaks, added].sort((a, b) => a.start - b.start),
  };
}
