import {
  clockTimeOf,
  DAY,
  MINUTE,
  sumOf,
  totalsOf,
  weekdayOf,
  type PricedShift,
} from '@shiftworth/pay';
import { isAbsence, WEEKDAYS, type ClockTime } from '@shiftworth/records';
import { FULL_TURN, startAngleOf } from './startAngleOf';

interface Habits {
  /** Null when starts are spread so evenly round the clock that they have no average. */
  averageStart: ClockTime | null;
  averageWorkedMin: number;
  /** The weekday with the most hours. 0 is Sunday. */
  busiestWeekday: number;
}

/** On a scale from 0, evenly spread, to 1, always the same time. */
const LEAST_CONCENTRATION = 0.2;

export function habitsOf(shifts: readonly PricedShift[]): Habits | null {
  const priced = shifts.filter(({ shift }) => !isAbsence(shift.type));
  if (priced.length === 0) {
    return null;
  }
  const minutesByWeekday = WEEKDAYS.map(
    weekday =>
      totalsOf(priced.filter(({ date }) => weekdayOf(date) === weekday))
        .workedMin,
  );
  return {
    averageStart: averageStartOf(priced),
    averageWorkedMin: totalsOf(priced).workedMin / priced.length,
    busiestWeekday: minutesByWeekday.indexOf(Math.max(...minutesByWeekday)),
  };
}

function averageStartOf(priced: readonly PricedShift[]): ClockTime | null {
  const angles = priced.map(({ shift }) => startAngleOf(shift));
  const x = sumOf(angles, Math.cos);
  const y = sumOf(angles, Math.sin);
  if (Math.hypot(x, y) / angles.length < LEAST_CONCENTRATION) {
    return null;
  }
  const fromMidnight = (Math.atan2(y, x) / FULL_TURN) * DAY;
  return clockTimeOf(Math.round(fromMidnight / MINUTE) * MINUTE, 'UTC');
}
