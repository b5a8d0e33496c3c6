import type { PricedShift } from '@shiftworth/pay';
import type { ShiftFilter } from '@shiftworth/records';
import { wordSearch, wordsIn } from './wordSearch';

/** Takes shifts that are already priced, so that hiding one never changes another's pay. */
export function filterShifts(
  priced: readonly PricedShift[],
  { jobIds, types, words }: Omit<ShiftFilter, 'dates'>,
): PricedShift[] {
  const hasWords = wordSearch(words);
  return priced.filter(
    ({ shift }) =>
      (jobIds.length === 0 || jobIds.includes(shift.jobId)) &&
      (types.length === 0 || types.includes(shift.type)) &&
      hasWords(shift.note),
  );
}

export function isSameFilter(a: ShiftFilter, b: ShiftFilter): boolean {
  return keyOf(a) === keyOf(b);
}

function keyOf({ dates, jobIds, types, words }: ShiftFilter): string {
  return JSON.stringify([
    typeof dates === 'string' ? dates : [dates.from, dates.to],
    [...jobIds].sort(),
    [...types].sort(),
    wordsIn(words),
  ]);
}
