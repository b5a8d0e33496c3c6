import {
  addDays,
  clockTimeOf,
  DAY,
  HOUR,
  instantAt,
  MINUTE,
  zoneWithOffset,
} from '@shiftworth/pay';
import type { Instant, LocalDate } from '@shiftworth/records';
import { twoDigits } from '../cells/parseDate';
import type { Stamp } from '../cells/parseStamp';
import type { Reading } from './readingsOf';
import type { WrittenRow } from './readRow';

/** Turns a reading into instants, by the row's own offsets or else by the zone. */
export function onTimeline(
  reading: Reading,
  row: WrittenRow,
  date: LocalDate,
  zone: string,
): Reading {
  const instant = (ms: number, offset = row.start.offset) =>
    offset === undefined
      ? instantAfter(date, ms, zone)
      : Date.parse(date) + ms - offset;
  return {
    start: instant(reading.start),
    end: instant(reading.end, row.end.offset),
    breaks: reading.breaks.map(({ start, end }) => ({
      start: instant(start),
      end: instant(end),
    })),
  };
}

/** A time with another place's offset keeps its clock. UTC says nothing of the place. */
export function zoneFinder(homeZone: string) {
  const found = [homeZone];
  return (date: LocalDate, { clock, offset }: Stamp): string | undefined => {
    if (!offset) {
      return homeZone;
    }
    const instant = Date.parse(date) + clock.ms - offset;
    const fits = (zone: string) =>
      clockTimeOf(instant, zone) === clockTimeOf(instant + offset, 'UTC');
    if (!found.some(fits)) {
      found.push(...[zoneWithOffset(offset, instant)].filter(fits));
    }
    return found.find(fits);
  };
}

function instantAfter(date: LocalDate, ms: number, zone: string): Instant {
  const day = ms < DAY ? date : addDays(date, Math.floor(ms / DAY));
  const hours = twoDigits(Math.floor((ms % DAY) / HOUR));
  const minutes = twoDigits(Math.floor((ms % HOUR) / MINUTE));
  return instantAt(day, `${hours}:${minutes}`, zone) + (ms % MINUTE);
}
