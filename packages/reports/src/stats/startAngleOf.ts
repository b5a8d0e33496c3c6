import { clockTimeOf, DAY, sinceMidnight } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';

export const FULL_TURN = 2 * Math.PI;

/** Where a shift starts on a 24-hour dial, on which 23:00 and 01:00 are neighbours. */
export function startAngleOf({ start, zone }: Shift): number {
  return (sinceMidnight(clockTimeOf(start, zone)) / DAY) * FULL_TURN;
}
