import { clockTimeOf, dateOfShift } from '@shiftworth/pay';
import type { Break, Shift } from '@shiftworth/records';
import { momentsDuring, nextMoment } from './moments';
import type { BreakForm, ShiftForm, ShiftSpan } from './shiftForm';

export function formFromShift(shift: Shift): ShiftForm {
  const { jobId, rateId, type, note, start, end, zone } = shift;
  if (end === null) {
    throw new Error('An open shift is changed on Today, not in the editor');
  }
  const endTime = clockTimeOf(end, zone);
  return {
    jobId,
    rateId,
    type,
    note,
    tips: shift.tips ?? null,
    bonus: shift.bonus ?? null,
    mileage: shift.mileage ?? null,
    date: dateOfShift(shift),
    start: clockTimeOf(start, zone),
    end: endTime,
    extraDay: nextMoment(start, endTime, zone, end) < end,
    breaks: shift.breaks.map(pause =>
      formFromBreak(pause, { start, end, zone }),
    ),
  };
}

export function formFromBreak(pause: Break, shift: ShiftSpan): BreakForm {
  const start = clockTimeOf(pause.start, shift.zone);
  return {
    id: pause.id,
    paid: pause.paid,
    start,
    end: clockTimeOf(pause.end ?? shift.end, shift.zone),
    onLaterDay:
      momentsDuring(shift, start, pause.start).indexOf(pause.start) > 0,
  };
}
