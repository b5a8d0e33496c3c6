import { addDays } from '@shiftworth/pay';
import type { DateRange, LocalDate } from '@shiftworth/records';

/** Long enough to see a four-week rota twice. */
export const RECENT_WEEKS = 8;

/** Today and the weeks before it that tell how someone usually works. */
export function recentRange(today: LocalDate): DateRange {
  return { from: addDays(today, -7 * RECENT_WEEKS), to: today };
}
