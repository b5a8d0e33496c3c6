import type { DateRange, LocalDate, PaySchedule } from '@shiftworth/records';
import { dayInMonth, dayNumberOf } from '../calendar/dates';
import { daysFrom, firstDayOfCycle } from '../calendar/periods';

const DAYS_IN = { weekly: 7, fortnightly: 14, fourWeekly: 28 };
const HALF_MONTH_DAYS = 15;

/** The pay period that holds a date, before the schedule's start or after it. */
export function payPeriodOf(
  { frequency, start }: PaySchedule,
  date: LocalDate,
): DateRange {
  const startDay = Number(start.slice(8));
  switch (frequency) {
    case 'monthly':
      return periodStartingOn([startDay], date);
    case 'twiceMonthly': {
      const earlier =
        startDay > HALF_MONTH_DAYS ? startDay - HALF_MONTH_DAYS : startDay;
      return periodStartingOn([earlier, earlier + HALF_MONTH_DAYS], date);
    }
    default: {
      const days = DAYS_IN[frequency];
      const first = firstDayOfCycle(
        dayNumberOf(date),
        dayNumberOf(start),
        days,
      );
      return daysFrom(first, days);
    }
  }
}

function periodStartingOn(daysOfMonth: number[], date: LocalDate): DateRange {
  const today = dayNumberOf(date);
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1;
  const starts = [month - 1, month, month + 1].flatMap(nearby =>
    daysOfMonth.map(day => dayInMonth(year, nearby, day)),
  );
  const first = Math.max(...starts.filter(start => start <= today));
  const next = Math.min(...starts.filter(start => start > today));
  return daysFrom(first, next - first);
}
