import type { Break, PayRules } from '@shiftworth/records';
import { spanOf, without, type Span } from '../calendar/spans';
import { onWallClock, wallTimeOf } from '../calendar/zones';

/**
 * The clocked time less the breaks, as readings of the local clock. By real
 * time, an hour that the clocks repeat is there twice and one they skip is
 * missing. By the wall clock, each is there once.
 */
export function workedSpans(
  clocked: Span,
  breaks: readonly Break[],
  zone: string,
  { clockChange }: PayRules,
): Span[] {
  const pauses = breaks.map(({ start, end }) =>
    spanOf(start, end ?? clocked.end),
  );
  return clockChange === 'real'
    ? onWallClock(without([clocked], pauses), zone)
    : without(
        [asRead(clocked, zone)],
        pauses.map(pause => asRead(pause, zone)),
      );
}

/** The whole shift's length by the same clock, breaks included. */
export function clockedMs(
  clocked: Span,
  zone: string,
  { clockChange }: PayRules,
): number {
  const { start, end } =
    clockChange === 'real' ? clocked : asRead(clocked, zone);
  return end - start;
}

function asRead({ start, end }: Span, zone: string): Span {
  return spanOf(wallTimeOf(start, zone), wallTimeOf(end, zone));
}
