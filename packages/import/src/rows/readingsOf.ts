import { DAY } from '@shiftworth/pay';
import type { Clock } from '../cells/parseClock';
import type { WrittenRow } from './readRow';

export interface Span {
  start: number;
  end: number;
}

/** A shift on the wall clock, in milliseconds since its date began. */
export interface Reading extends Span {
  breaks: Span[];
}

const HALF_DAY = DAY / 2;

/**
 * A row's times on the 24-hour clock and, where that differs, on a 12-hour
 * clock whose AM and PM were left out. `endDay` counts from the row's date.
 */
export function readingsOf(
  row: WrittenRow,
  endDay?: number,
): [Reading] | [Reading, Reading] {
  const literal = read(row, DAY, endDay);
  if (endDay !== undefined || literal.end - literal.start <= HALF_DAY) {
    return [literal];
  }
  const short = read(row, HALF_DAY);
  return short.end - short.start < literal.end - literal.start
    ? [literal, short]
    : [literal];
}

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

export function lengthOf(spans: Span[]): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}
