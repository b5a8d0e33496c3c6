import type { DateRange, LocalDate, PaySchedule } from '@shiftworth/records';
import { addDays } from '../calendar/dates';
import { payPeriodOf } from './payPeriodOf';

export function paydayOf(schedule: PaySchedule, period: DateRange): LocalDate {
  return addDays(period.to, schedule.paydayAfterDays);
}

/** The first payday from today on, and the period it pays, which may be over. */
export function nextPayday(
  schedule: PaySchedule,
  today: LocalDate,
): { date: LocalDate; period: DateRange } {
  const earliestEnd = addDays(today, -schedule.paydayAfterDays);
  const period = payPeriodOf(schedule, earliestEnd);
  return { date: paydayOf(schedule, period), period };
}
