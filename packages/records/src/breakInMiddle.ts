import type { Instant } from './fields';

interface Span {
  start: Instant;
  end: Instant;
}

const TIDY_MS = 5 * 60_000;

/** Where a break known only by its length goes: the middle of the longest stretch of work. */
export function breakInMiddle(
  shift: Span & { breaks: Span[] },
  lengthMs: number,
): Span {
  const stretch = [shift.start, ...shift.breaks.map(({ end }) => end)]
    .map((start, index) => ({
      start: Math.max(start, shift.start),
      end: Math.min(shift.breaks[index]?.start ?? shift.end, shift.end),
    }))
    .reduce((a, b) => (b.end - b.start > a.end - a.start ? b : a));
  const centred = (stretch.start + stretch.end - lengthMs) / 2;
  const start = Math.max(
    stretch.start,
    Math.floor(centred / TIDY_MS) * TIDY_MS,
  );
  return { start, end: Math.min(start + lengthMs, stretch.end) };
}
