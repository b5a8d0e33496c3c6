import { addDays, isWithin, payPeriodOf } from '@shiftworth/pay';
import type {
  DateRange,
  Job,
  LocalDate,
  PayslipCheck,
} from '@shiftworth/records';

/**
 * The dates of the payslip that holds a day. A checked one keeps its dates when
 * the schedule changes, and new periods stop short of it, so no day is on two.
 */
export function payslipPeriodOf(
  { id, paySchedule }: Job,
  checks: readonly PayslipCheck[],
  date: LocalDate,
): DateRange | undefined {
  const checked = checks
    .filter(({ jobId }) => jobId === id)
    .map(({ period }) => period);
  const holder = checked.find(period => isWithin(date, period));
  if (holder || !paySchedule) {
    return holder;
  }
  let { from, to } = payPeriodOf(paySchedule, date);
  for (const period of checked) {
    if (isWithin(period.to, { from, to: date })) {
      from = addDays(period.to, 1);
    }
    if (isWithin(period.from, { from: date, to })) {
      to = addDays(period.from, -1);
    }
  }
  return { from, to };
}
