import type { ClockTime, Instant, LocalDate } from '@shiftworth/records';
// The full data set: the smaller builds stop knowing clock changes within years.
import moment, { type MomentZone } from 'moment-timezone';
import { dateOfDay, dayNumberOf } from './dates';
import type { Span } from './spans';
import { DAY, HOUR, MINUTE } from './units';

/** What a local clock reads, as milliseconds since it read 1970-01-01 00:00. */
type WallTime = number;

export function isTimeZone(zone: string): boolean {
  return moment.tz.zone(zone) !== null;
}

export function localDateOf(instant: Instant, zone: string): LocalDate {
  return dateOfDay(Math.floor(wallTimeOf(instant, zone) / DAY));
}

export function clockTimeOf(instant: Instant, zone: string): ClockTime {
  return new Date(wallTimeOf(instant, zone)).toISOString().slice(11, 16);
}

export function sinceMidnight(time: ClockTime): number {
  return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5)) * MINUTE;
}

/** A time the clocks skip moves forward. One they repeat is the first. */
export function instantAt(
  date: LocalDate,
  time: ClockTime,
  zone: string,
): Instant {
  const wallTime = dayNumberOf(date) * DAY + sinceMidnight(time);
  const byOldClock = wallTime - offsetAt(wallTime - DAY, zone);
  const byNewClock = wallTime - offsetAt(wallTime + DAY, zone);
  const showsTime = (instant: Instant) =>
    wallTimeOf(instant, zone) === wallTime;
  return [byOldClock, byNewClock].find(showsTime) ?? byOldClock;
}

/** What the local clock read during a span: two stretches if it was changed. */
export function onWallClock({ start, end }: Span, zone: string): Span[] {
  const offset = offsetAt(start, zone);
  if (offset === offsetAt(end, zone)) {
    return [{ start: start + offset, end: end + offset }];
  }
  const change = zoneNamed(zone).untils.find(until => until > start) ?? end;
  return [
    { start: start + offset, end: change + offset },
    ...onWallClock({ start: change, end }, zone),
  ];
}

function wallTimeOf(instant: Instant, zone: string): WallTime {
  return instant + offsetAt(instant, zone);
}

/** How far the local clock is ahead of UTC. */
function offsetAt(instant: Instant, zone: string): number {
  return -zoneNamed(zone).utcOffset(instant) * MINUTE;
}

// Finding a zone by name costs moment more than looking an offset up in it.
const zonesByName = new Map<string, MomentZone>();

function zoneNamed(name: string): MomentZone {
  return zonesByName.get(name) ?? loadZone(name);
}

function loadZone(name: string): MomentZone {
  const zone = moment.tz.zone(name);
  if (!zone) {
    throw new Error(`Unknown time zone ${name}`);
  }
  zonesByName.set(name, zone);
  return zone;
}
