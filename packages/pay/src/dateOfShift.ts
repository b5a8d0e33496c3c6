import type { LocalDate, Shift } from '@shiftworth/records';
import { localDateOf } from './calendar/zones';

/** A whole shift belongs to the day it starts on, where it was worked. */
export function dateOfShift({
  start,
  zone,
}: Pick<Shift, 'start' | 'zone'>): LocalDate {
  return localDateOf(start, zone);
}
