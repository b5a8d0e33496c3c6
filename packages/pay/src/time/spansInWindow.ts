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

/** The clock readings inside a window, in any order, each judged by its own date and time. */
export function spansInWindow(
  readings: readonly Span[],
  { hours, opensOn }: TimeWindow,
): Span[] {
  const parts: Span[] = [];
  readings.forEach(({ start, end }) => {
    hours.forEach(open => {
      const firstDay = Math.floor((start - open.end) / DAY) + 1;
      for (let day = firstDay; day * DAY + open.start < end; day++) {
        if (opensOn(day)) {
          parts.push({
            start: Math.max(start, day * DAY + open.start),
            end: Math.min(end, day * DAY + open.end),
          });
        }
      }
    });
  });
  return parts;
}
