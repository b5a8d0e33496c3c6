import { priceShifts } from '@shiftworth/pay';
import { jobOf, type ShiftProblem } from '@shiftworth/records';
import { useFailureText } from '../../hooks/useFailureText';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { hasRate } from '../../store/canBePriced';
import { findProblemBeside } from '../../store/checkShift';
import { ShiftRefusal } from '../../store/ShiftRefusal';
import { jobsSlot, openShiftSlot } from '../../store/slots';
import { daysInReach } from './form/daysInReach';
import type { ShiftForm } from './form/shiftForm';
import { shiftFromForm, type Subject } from './form/shiftFromForm';

export type WordedProblem = ShiftProblem & { text: string };

/** The shift that the form describes right now, and its pay or else the first rule it breaks. */
export function useShiftPreview(values: ShiftForm, subject: Subject) {
  const now = useServices().clock.now();
  const failureText = useFailureText();
  const job = jobOf(useSlot(jobsSlot), values.jobId);
  const openShift = useSlot(openShiftSlot);
  const { data: stored, error } = useShiftsToPrice(daysInReach(values.date));

  const others = (stored ?? []).filter(({ id }) => id !== subject.id);
  const neighbours = others.concat(openShift ?? []);
  const shift = shiftFromForm(values, subject, neighbours);
  const problem = findProblemBeside(shift, others, openShift, now);
  // A restore can take the job or its rate away while the editor is open.
  const priced =
    job && hasRate([job], shift) && stored && !problem
      ? priceShifts([job], [...others, shift], now)
      : [];
  return {
    job,
    shift,
    priced: priced.find(each => each.shift.id === shift.id),
    problem: problem && {
      ...problem,
      text: failureText(new ShiftRefusal(problem)),
    },
    readError: error,
  };
}
