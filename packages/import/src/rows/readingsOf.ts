import { DAY, HOUR, type Span } from '@shiftworth/pay';
import type { Clock } from '../cells/parseClock';
import type { WrittenRow } from './readRow';

/** A shift on the wall clock, in milliseconds since its date began. */
export interface Reading extends Span {
  breaks: Span[];
}

const HALF_DAY = DAY / 2;
const LONGEST_LIKELY_MS = 16 * HOUR;
/** Past this, times such as 7:00 to 6:45 may well be a 24-hour duty. */
const NEARLY_A_DAY_MS = 23 * HOUR;

/**
 * Each way to read a row's times, the likeliest first. None when they have two
 * meanings and nothing decides. `endDay` counts from the row's date.
 */
export function readingsOf(
  row: WrittenRow,
  fileHas24Hours: boolean,
  endDay?: number,
): Reading[] {
  const isStartUnclear =
    row.mayStartLater && !fileHas24Hours && !row.end.clock.hasAmPm;
  if (row.mayBeDecimal || isStartUnclear) {
    return [];
  }
  const literal = read(row, DAY, endDay);
  if (endDay !== undefined) {
    return [literal];
  }
  const length = literal.end - literal.start;
  const short = on12HourClock(row, length);
  if (row.durations.length > 0) {
    const mayEndNextDay = row.durations.some(ms => ms > length + HALF_DAY);
    return [literal, ...short, ...(mayEndNextDay ? [read(row, DAY, 1)] : [])];
  }
  if (short.length === 0) {
    return length < DAY ? [literal] : [];
  }
  if (fileHas24Hours) {
    return length <= LONGEST_LIKELY_MS ? [literal] : [];
  }
  return length <= NEARLY_A_DAY_MS ? short : [];
}

/** The times as if AM and PM were left out, where that makes the shift shorter. */
function on12HourClock(row: WrittenRow, literalMs: number): Reading[] {
  if (literalMs <= HALF_DAY) {
    return [];
  }
  const short = read(row, HALF_DAY);
  return short.end - short.start < literalMs ? [short] : [];
}

/** `turn` is how long the clock takes to come round: a day, or half of one. */
function read(row: WrittenRow, turn: number, endDay?: number): Reading {
  let start = row.start.clock.ms;
  let last = start;
  const gaps: Span[] = [];
  row.between.forEach(({ clock }, index) => {
    const time = nextAt(clock, last, turn);
    if (index % 2 === 1 && time > last) {
      gaps.push({ start: last, end: time });
    }
    last = time;
  });
  const end =
    endDay === undefined
      ? nextAt(row.end.clock, Math.max(last, start + 1), turn)
      : endDay * DAY + row.end.clock.ms;
  // As in "1 to 5pm".
  if (
    turn === HALF_DAY &&
    row.start.clock.isOpen &&
    (gaps[0]?.start ?? end) - start > HALF_DAY
  ) {
    start += HALF_DAY;
  }
  const timed = row.breaks.timed.map(([from, to]) => {
    const placed = (step: number) => {
      const breakStart = nextAt(from, start, step);
      return { start: breakStart, end: nextAt(to, breakStart, step) };
    };
    return placed(DAY).end <= end ? placed(DAY) : placed(HALF_DAY);
  });
  return {
    start,
    end,
    breaks: gaps.concat(timed).sort((a, b) => a.start - b.start),
  };
}

/** When a clock next shows this time. */
function nextAt({ ms, isOpen }: Clock, from: number, turn: number): number {
  const step = isOpen ? turn : DAY;
  return ms + Math.ceil((from - ms) / step) * step;
}
