import { MINUTE } from '@shiftworth/pay';
import { formFromBreak } from './formFromShift';
import type { BreakForm, FinishedShift } from './shiftForm';

const USUAL_BREAK_MS = 30 * MINUTE;
const ROUND_TO_MS = 5 * MINUTE;

/** Half an hour in the middle of the longest stretch of work, or half of a short stretch. */
export function proposeBreak(shift: FinishedShift, id: string): BreakForm {
  const stretch = [shift.start, ...shift.breaks.map(({ end }) => end)]
    .map((from, index) => ({
      from: Math.max(from, shift.start),
      to: Math.min(shift.breaks[index]?.start ?? shift.end, shift.end),
    }))
    .reduce((a, b) => (b.to - b.from > a.to - a.from ? b : a));
  const room = stretch.to - stretch.from;
  const length = room > USUAL_BREAK_MS ? USUAL_BREAK_MS : room / 2;
  const centred = stretch.from + (room - length) / 2;
  const start = Math.max(stretch.from, centred - (centred % ROUND_TO_MS));
  return formFromBreak({ id, start, end: start + length }, shift);
}
