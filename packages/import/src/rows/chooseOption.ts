import { DAY, HOUR, lengthOf, MINUTE } from '@shiftworth/pay';
import type { SkipReason } from '../types';
import type { Reading } from './readingsOf';
import type { WrittenRow } from './readRow';

/** One way to understand a row. */
export interface Option {
  times: Reading;
  /** From start to end on the wall clock, which a clock change sets apart from real time. */
  wallMs: number;
  /** The break that has no times. */
  breakMs: number;
  /** Only the row's hours tell of that break. */
  hasUnshownBreak: boolean;
}

/** Apps and sheets round their hours to a quarter at most: to the nearest, or always one way. */
const NEAREST_QUARTER_MS = 7.5 * MINUTE;
const QUARTER_MS = 15 * MINUTE;
const LONGEST_LUNCH_MS = 2 * HOUR;

/** The option that agrees with the row's own hours. The first is the likeliest. */
export function chooseOption(
  options: Option[],
  { durations, breaks }: WrittenRow,
): Option | SkipReason {
  const [likeliest] = options;
  if (!likeliest || likeliest.times.end <= likeliest.times.start) {
    return 'endNotAfterStart';
  }
  const isBreakClear = breaks.lengths.length === 1;
  if (durations.length === 0) {
    return isBreakClear ? likeliest : 'badBreak';
  }
  if (likeliest.wallMs === DAY && durations.includes(0)) {
    return 'endNotAfterStart';
  }
  const netError = (option: Option) =>
    errorOf(option, durations, allBreaksMs(option));
  // A duration that includes the breaks cannot say how long they were.
  const grossError = (option: Option) =>
    isBreakClear ? errorOf(option, durations, 0) : Infinity;
  const within = (limitMs: number) =>
    closest(options, netError, limitMs) ??
    closest(options, grossError, limitMs);
  const lunchInStepsOf = (minutes: number) =>
    withUnshownBreaks(options, durations).find(
      ({ breakMs }) => breakMs % (minutes * MINUTE) === 0,
    );
  // The neatest account wins, since hours such as 7.58 may mean 7:35 or 7:58.
  return (
    within(MINUTE) ??
    lunchInStepsOf(15) ??
    lunchInStepsOf(5) ??
    within(NEAREST_QUARTER_MS) ??
    lunchInStepsOf(1) ??
    within(QUARTER_MS) ??
    'durationMismatch'
  );
}

/** Of two that fit alike the shorter wins: a lunch from 12:45 to 1:15 is not 12½ hours. */
function closest(
  options: Option[],
  error: (option: Option) => number,
  limitMs: number,
): Option | undefined {
  return options
    .filter(option => error(option) <= limitMs)
    .sort((a, b) => error(a) - error(b) || a.wallMs - b.wallMs)[0];
}

function errorOf(
  { times, wallMs }: Option,
  durations: number[],
  deductedMs: number,
): number {
  const errorBy = (spanMs: number) =>
    Math.min(...durations.map(ms => Math.abs(spanMs - deductedMs - ms)));
  return Math.min(errorBy(wallMs), errorBy(times.end - times.start));
}

/** Many sheets take a lunch off the hours without showing it. */
function withUnshownBreaks(options: Option[], durations: number[]): Option[] {
  return options
    .filter(option => allBreaksMs(option) === 0)
    .flatMap(option =>
      durations.map(ms => ({
        ...option,
        breakMs: Math.round((option.wallMs - ms) / MINUTE) * MINUTE,
        hasUnshownBreak: true,
      })),
    )
    .filter(
      ({ breakMs, wallMs }) =>
        breakMs >= QUARTER_MS &&
        breakMs <= Math.min(LONGEST_LUNCH_MS, wallMs / 4),
    );
}

function allBreaksMs({ times, breakMs }: Option): number {
  return lengthOf(times.breaks) + breakMs;
}
