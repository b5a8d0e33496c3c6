import type { Break, Instant, Shift } from '@shiftworth/records';
import type { Span } from '../calendar/spans';

/** Clock-in to clock-out, or to now. Empty if the clock was set back past it. */
export function clockedSpan({ start, end }: Shift, now: Instant): Span {
  return { start, end: Math.max(start, end ?? now) };
}

/** What is left of the clocked time once the breaks are cut out. */
export function workedSpans(clocked: Span, breaks: readonly Break[]): Span[] {
  const spans: Span[] = [];
  let start = clocked.start;
  for (const pause of [...breaks].sort((a, b) => a.start - b.start)) {
    spans.push({ start, end: Math.min(pause.start, clocked.end) });
    start = Math.max(start, pause.start, pause.end ?? clocked.end);
  }
  spans.push({ start, end: clocked.end });
  return spans.filter(span => span.start < span.end);
}
