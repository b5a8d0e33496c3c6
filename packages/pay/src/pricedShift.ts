import { isAbsence, type LocalDate, type Shift } from '@shiftworth/records';
import { lengthOf } from './calendar/spans';
import { MINUTE } from './calendar/units';
import { EXTRA_KINDS, OVERTIME_KINDS, type PayLine } from './payLine';
import { spansInWindow } from './time/spansInWindow';
import type { Work } from './time/work';

/** Minutes are fractional and amounts unrounded. */
export interface PricedShift {
  shift: Shift;
  /** The local day the shift starts on, which all of it belongs to. */
  date: LocalDate;
  workedMin: number;
  /** The break time that was deducted. */
  breakMin: number;
  /** Part of `workedMin`. */
  paidBreakMin: number;
  /** Leave and sickness are not part of `workedMin`. */
  leaveMin: number;
  sickMin: number;
  /** Double time included. */
  otMin: number;
  nightMin: number;
  /** The sum of the lines. */
  pay: number;
  /** The sum of the overtime and double time lines. */
  otPay: number;
  /** The sum of tips, bonus and mileage. */
  extrasPay: number;
  lines: PayLine[];
}

export function pricedShiftOf(
  work: Work,
  otMs: number,
  lines: PayLine[],
): PricedShift {
  const { shift, date, spans, rules } = work;
  const { pay, otPay, extrasPay } = amountsOf(lines);
  const wasWorked = !isAbsence(shift.type);
  const paidMin = work.paidMs / MINUTE;
  const nightMs = lengthOf(spansInWindow(spans, rules.nightWindow));
  return {
    shift,
    date,
    workedMin: wasWorked ? paidMin : 0,
    breakMin: work.unpaidBreakMs / MINUTE,
    paidBreakMin: wasWorked ? work.paidBreakMs / MINUTE : 0,
    leaveMin: shift.type === 'leave' ? paidMin : 0,
    sickMin: shift.type === 'sick' ? paidMin : 0,
    otMin: otMs / MINUTE,
    nightMin: wasWorked ? nightMs / MINUTE : 0,
    pay,
    otPay,
    extrasPay,
    lines,
  };
}

function amountsOf(
  lines: readonly PayLine[],
): Pick<PricedShift, 'pay' | 'otPay' | 'extrasPay'> {
  let pay = 0;
  let otPay = 0;
  let extrasPay = 0;
  lines.forEach(({ kind, amount }) => {
    pay += amount;
    if (OVERTIME_KINDS.has(kind)) {
      otPay += amount;
    } else if (EXTRA_KINDS.has(kind)) {
      extrasPay += amount;
    }
  });
  return { pay, otPay, extrasPay };
}
