import type { PricedShift } from '@shiftworth/pay';
import type { ShiftFilter } from '@shiftworth/records';

const ACCENTS = /[\u0300-\u036f]/g;

/** Takes shifts that are already priced, so that hiding one never changes another's pay. */
export function filterShifts(
  priced: readonly PricedShift[],
  { jobIds, types, words }: Omit<ShiftFilter, 'dates'>,
): PricedShift[] {
  const wanted = wordsIn(words);
  return priced.filter(
    ({ shift }) =>
      (jobIds.length === 0 || jobIds.includes(shift.jobId)) &&
      (types.length === 0 || types.includes(shift.type)) &&
      wanted.every(word => plain(shift.note).includes(word)),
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

function wordsIn(text: string): string[] {
  return plain(text).split(/\s+/).filter(Boolean);
}

function plain(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(ACCENTS, '');
}
