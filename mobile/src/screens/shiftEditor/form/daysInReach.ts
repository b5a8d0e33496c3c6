import { addDays, DAY } from '@shiftworth/pay';
import {
  LONGEST_SHIFT_MS,
  type DateRange,
  type LocalDate,
} from '@shiftworth/records';

const REACH_DAYS = Math.ceil(LONGEST_SHIFT_MS / DAY);

/** The days whose shifts could overlap one that starts on `date`. */
export function daysInReach(date: LocalDate): DateRange {
  return { from: addDays(date, -REACH_DAYS), to: addDays(date, REACH_DAYS) };
}
