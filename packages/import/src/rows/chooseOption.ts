import { DAY, MINUTE } from '@shiftworth/pay';
import type { SkipReason } from '../types';
import { lengthOf, type Reading } from './readingsOf';
import type { WrittenRow } from './readRow';

/** One way to understand a row. */
export interface Option {
  times: Reading;
  /** From start to end on the wall clock, which a clock change sets apart from real time. */
  wallMs: number;
  /** The break that has no times. */
  breakMs: number;
}

/** Sheets round their hours, to a quarter at most. */
const ROUNDING_MS = 7.5 * MINUTE;

/** The option that agrees with the row's own hours. The first is the row as written. */
export function chooseOption(
  options: Option[],
  { durations, breaks }: WrittenRow,
): Option | SkipReason {
  const literal = options[0];
  if (!literal || literal.times.end <= literal.times.start) {
    return 'endNotAfterStart';
  }
  if (durations.length === 0) {
    return breaks.lengths.length === 1 ? literal : 'badBreak';
  }
  if (literal.wallMs === DAY && durations.includes(0)) {
    return 'endNotAfterStart';
  }
  const byNetHours = closest(
    options,
    durations,
    ({ times, breakMs }) => lengthOf(times.breaks) + breakMs,
  );
  // A duration that includes the breaks cannot say how long they were.
  const clear = breaks.lengths.length === 1 ? options : [];
  return byNetHours ?? closest(clear, durations, () => 0) ?? 'durationMismatch';
}

/** Of two that fit alike the shorter wins: a lunch from 12:45 to 1:15 is not 12½ hours. */
function closest(
  options: Option[],
  durations: number[],
  deductedFrom: (option: Option) => number,
): Option | undefined {
  function errorOf(option: Option): number {
    const { times, wallMs } = option;
    const spans = durations.map(duration => duration + deductedFrom(option));
    return Math.min(
      ...spans.map(span =>
        Math.min(
          Math.abs(span - wallMs),
          Math.abs(span - (times.end - times.start)),
        ),
      ),
    );
  }
  return options
    .filter(option => errorOf(option) <= ROUNDING_MS)
    .sort((a, b) => errorOf(a) - errorOf(b) || a.wallMs - b.wallMs)[0];
}
