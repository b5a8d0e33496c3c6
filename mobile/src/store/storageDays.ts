import { datesIn, localDateOf } from '@shiftworth/pay';
import {
  LONGEST_SHIFT_MS,
  type DateRange,
  type Instant,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import { groupBy } from './groupBy';

type Span = Pick<Shift, 'start' | 'end'>;

export function storageDayOf(instant: Instant): LocalDate {
  return localDateOf(instant, 'UTC');
}

/** The storage days on which a shift that overlaps this span could start. */
export function rangeAround({ start, end }: Span): DateRange {
  return {
    from: storageDayOf(start - LONGEST_SHIFT_MS),
    to: storageDayOf(end ?? start),
  };
}

export function daysAround(span: Span): LocalDate[] {
  return datesIn(rangeAround(span));
}

export function byStorageDay(shifts: Shift[]): Map<LocalDate, Shift[]> {
  return groupBy(shifts, ({ start }) => storageDayOf(start));
}
