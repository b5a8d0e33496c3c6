import { breakInMiddle, type FinishedShift } from '@shiftworth/records';
import { formFromBreak } from './formFromShift';
import type { BreakForm } from './shiftForm';

/** Moves each repeated break that new times have left outside back into the shift, at the same length. */
export function refitBreaks(
  forms: BreakForm[],
  shift: FinishedShift,
): BreakForm[] {
  let inside = shift.breaks.filter(
    ({ start, end }) => shift.start <= start && end <= shift.end,
  );
  return forms.map(form => {
    const pause = shift.breaks.find(({ id }) => id === form.id);
    if (!form.isRepeated || !pause || inside.includes(pause)) {
      return form;
    }
    const moved = {
      ...pause,
      ...breakInMiddle({ ...shift, breaks: inside }, pause.end - pause.start),
    };
    inside = [...inside, moved].sort((a, b) => a.start - b.start);
    return { ...form, ...formFromBreak(moved, shift) };
  });
}
