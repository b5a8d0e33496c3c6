import type { ClockTime } from '@shiftworth/records';
import type { Span } from '../calendar/spans';
import { DAY } from '../calendar/units';
import { onWallClock, sinceMidnight } from '../calendar/zones';

/** The same hours of every day. It may cross midnight; equal ends hold nothing. */
export interface TimeWindow {
  from: ClockTime;
  to: ClockTime;
}

/** The parts of the spans inside a window, as the zone's wall clock read them. */
export function spansInWindow(
  spans: readonly Span[],
  { from, to }: TimeWindow,
  zone: string,
): Span[] {
  const opensAt = sinceMidnight(from);
  const length = (sinceMidnight(to) - opensAt + DAY) % DAY;
  const parts: Span[] = [];
  for (const span of onWallClock(spans, zone)) {
    const lastOpening =
      Math.floor((span.start - opensAt) / DAY) * DAY + opensAt;
    for (let opening = lastOpening; opening < span.end; opening += DAY) {
      const start = Math.max(span.start, opening);
      const end = Math.min(span.end, opening + length);
      if (start < end) {
        parts.push({ start, end });
      }
    }
  }
  return parts;
}
