import type { ClockTime } from '@shiftworth/records';
import type { DayNumber } from '../calendar/dates';
import type { Span } from '../calendar/spans';
import { DAY } from '../calendar/units';
import { sinceMidnight } from '../calendar/zones';

/** The same hours on some days. */
export interface TimeWindow {
  /** Counted from midnight. */
  hours: Span[];
  opensOn: (day: DayNumber) => boolean;
}

export const ALL_DAY: Span[] = [{ start: 0, end: DAY }];

/** Hours that cross midnight are each day's two ends. Equal ends hold nothing. */
export function hoursBetween(from: ClockTime, to: ClockTime): Span[] {
  const start = sinceMidnight(from);
  const end = sinceMidnight(to);
  const hours =
    start <= end
      ? [{ start, end }]
      : [
          { start: 0, end },
          { start, end: DAY },
        ];
  return hours.filter(span => span.start < span.end);
}

/** The clock readings inside a window, each judged by its own date and time. */
export function spansInWindow(
  readings: readonly Span[],
  { hours, opensOn }: TimeWindow,
): Span[] {
  const parts: Span[] = [];
  for (const { start, end } of readings) {
    for (let day = Math.floor(start / DAY); day * DAY < end; day++) {
      const midnight = day * DAY;
      const from = start - midnight;
      const to = end - midnight;
      hours.forEach(open => {
        if (open.start < to && from < open.end && opensOn(day)) {
          parts.push({
            start: open.start < from ? start : midnight + open.start,
            end: to < open.end ? end : midnight + open.end,
          });
        }
      });
    }
  }
  return parts;
}
