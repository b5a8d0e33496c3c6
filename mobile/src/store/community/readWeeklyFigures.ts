import type { WeeklyFigures } from '@shiftworth/api';
import { localDateOf, pricingRange } from '@shiftworth/pay';
import type { DateRange } from '@shiftworth/records';
import { weekSummaryOf } from '@shiftworth/reports';
import type { SlotReader } from '../core/slot';
import { shiftSlotsFor } from '../shiftDays';
import { jobsSlot, openShiftSlot, settingsSlot } from '../slots';

/** All that the community learns about a week, or why there is nothing to tell. */
export async function readWeeklyFigures(
  reader: SlotReader,
  week: DateRange,
): Promise<WeeklyFigures | 'unfinished' | 'noShifts'> {
  // Sunday's night shift belongs to the week, though it runs into Monday.
  const open = await reader.read(openShiftSlot);
  if (open && localDateOf(open.start, open.zone) <= week.to) {
    return 'unfinished';
  }
  const settings = await reader.read(settingsSlot);
  const jobs = await reader.read(jobsSlot);
  const days = await reader.readAll(shiftSlotsFor(pricingRange(jobs, week)));
  const summary = weekSummaryOf(jobs, days.flat(), week);
  return settings && summary
    ? { week: week.from, currency: settings.currency, ...summary }
    : 'noShifts';
}
