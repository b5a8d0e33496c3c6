import type { Instant, PayRules, Shift } from '@shiftworth/records';
import { spanOf, type Span } from '../calendar/spans';
import { MINUTE } from '../calendar/units';
import { wallTimeOf } from '../calendar/zones';

/**
 * Clock-in to clock-out, rounded as the job rounds them. An open shift runs to
 * the unrounded now, so that it earns every second.
 */
export function clockedSpan(
  { start, end, zone }: Shift,
  { roundToMin }: PayRules,
  now: Instant,
): Span {
  return spanOf(
    rounded(start, roundToMin, zone),
    end === null ? now : rounded(end, roundToMin, zone),
  );
}

function rounded(
  instant: Instant,
  stepMin: number | null,
  zone: string,
): Instant {
  if (stepMin === null) {
    return instant;
  }
  const step = stepMin * MINUTE;
  const reading = wallTimeOf(instant, zone);
  return instant + Math.round(reading / step) * step - reading;
}
