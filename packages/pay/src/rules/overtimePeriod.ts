import type { PayRules } from '@shiftworth/records';
import { dayNumberOf, type DayNumber } from '../calendar/dates';
import { firstDayOfCycle, firstDayOfWeek } from '../calendar/periods';

/** Overtime periods run end to end: the job's weeks, unless it has its own. */
export interface OvertimeCycle {
  anyFirstDay: DayNumber;
  days: number;
}

export interface Days {
  first: DayNumber;
  days: number;
}

export function overtimeCycleOf({
  overtimePeriod,
  weekStartsOn,
}: PayRules): OvertimeCycle {
  return overtimePeriod
    ? {
        anyFirstDay: dayNumberOf(overtimePeriod.start),
        days: overtimePeriod.days,
      }
    : { anyFirstDay: firstDayOfWeek(0, weekStartsOn), days: 7 };
}

export function overtimePeriodOf(
  { anyFirstDay, days }: OvertimeCycle,
  day: DayNumber,
): Days {
  return { first: firstDayOfCycle(day, anyFirstDay, days), days };
}

/** With a period of its own, a job's weeks count from that period's start date. */
export function overtimeWeekOf(
  { anyFirstDay }: OvertimeCycle,
  day: DayNumber,
): Days {
  return { first: firstDayOfCycle(day, anyFirstDay, 7), days: 7 };
}
