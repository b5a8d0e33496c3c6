import { MINUTE } from '@shiftworth/pay';
import { breakInMiddle, type FinishedShift } from '@shiftworth/records';
import { formFromBreak } from './formFromShift';
import type { BreakForm } from './shiftForm';

const USUAL_BREAK_MS = 30 * MINUTE;

/** Half an hour, or half of a short shift. */
export function proposeBreak(shift: FinishedShift, id: string): BreakForm {
  const length = Math.min(USUAL_BREAK_MS, (shift.end - shift.start) / 2);
  return formFromBreak({ id, ...breakInMiddle(shift, length) }, shift);
}
