import type { Instant } from '@shiftworth/records';
// The full data set: the smaller builds know no clock change beyond a few years.
import moment from 'moment-timezone';
import type { Span } from './spans';
import { MINUTE } from './units';

/** The time between two of a zone's clock changes. */
interface OffsetSpan extends Span {
  /** How far the local clock is ahead of UTC, in milliseconds. */
  offset: number;
}

// Look-ups come in time order, so a zone's last answer is usually its next.
const lastByZone = new Map<string, OffsetSpan>();

export function offsetSpanAt(instant: Instant, zone: string): OffsetSpan {
  const last = lastByZone.get(zone);
  if (last && last.start <= instant && instant < last.end) {
    return last;
  }
  const span = lookUp(instant, zone);
  lastByZone.set(zone, span);
  return span;
}

export function isTimeZone(zone: string): boolean {
  return moment.tz.zone(zone) !== null;
}

/** A zone whose clock is this far ahead of UTC, for a phone whose own zone is too new to know. */
export function zoneWithOffset(offsetMs: number, now: Instant): string {
  const matches = moment.tz
    .names()
    .filter(name => lookUp(now, name).offset === offsetMs);
  return matches.find(name => name.startsWith('Etc/')) ?? matches[0] ?? 'UTC';
}

function lookUp(instant: Instant, name: string): OffsetSpan {
  const zone = moment.tz.zone(name);
  if (!zone) {
    throw new Error(`Unknown time zone ${name}`);
  }
  const nextChange = zone.untils.findIndex(change => change > instant);
  return {
    start: zone.untils[nextChange - 1] ?? -Infinity,
    end: zone.untils[nextChange] ?? Infinity,
    offset: -zone.utcOffset(instant) * MINUTE,
  };
}
