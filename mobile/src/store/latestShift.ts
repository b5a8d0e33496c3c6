import { addDays, datesIn } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import type { SlotReader } from './core/slot';
import { shiftDaySlot, shiftIndexSlot } from './slots';

const DAYS_PER_READ = 14;

/** The finished shift that started last. Reads back only as far as that shift. */
export async function latestShift(
  reader: SlotReader,
): Promise<Shift | undefined> {
  const { days, countByJob } = await reader.read(shiftIndexSlot);
  if (!days || Object.values(countByJob).every(count => count === 0)) {
    return undefined;
  }
  for (let to = days.to; to >= days.from; to = addDays(to, -DAYS_PER_READ)) {
    const dates = datesIn({ from: addDays(to, 1 - DAYS_PER_READ), to });
    const shifts = (await reader.readAll(dates.map(shiftDaySlot))).flat();
    if (shifts.length > 0) {
      return shifts.reduce((a, b) => (b.start > a.start ? b : a));
    }
  }
  return undefined;
}
