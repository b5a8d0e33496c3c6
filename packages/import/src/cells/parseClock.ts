import { DAY, HOUR, MINUTE, SECOND } from '@shiftworth/pay';

export interface Clock {
  /** Since midnight. */
  ms: number;
  /** 1:00 to 12:59 without AM or PM, which may mean either half of the day. */
  isOpen: boolean;
  hasAmPm: boolean;
}

export type ClockRange = [from: Clock, to: Clock];

const CLOCK =
  /^(\d{1,2})(?:(?:[:.,]| ?[hu] ?)?(\d\d)(?:[:.](\d\d)(?:\.\d+)?)?)? ?(?:h|hrs?|u|uhr|uur)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const RANGE_WORD = / ?- ?| (?:to|till|until|bis|a|as|ate|alle|tot) (?=\d)/;

/** Reads plain text such as `9:30`, `9.30`, `9h30`, `0930`, `9am` and `24:00`. */
export function parseClock(text: string): Clock | undefined {
  const match = CLOCK.exec(text);
  if (!match) {
    return undefined;
  }
  const written = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  const seconds = Number(match[3] ?? 0);
  const half = match[4];
  const hours = half ? (written % 12) + (half === 'p' ? 12 : 0) : written;
  const ms = hours * HOUR + minutes * MINUTE + seconds * SECOND;
  if (
    minutes > 59 ||
    seconds > 59 ||
    ms > DAY ||
    (written > 12 && hours !== written)
  ) {
    return undefined;
  }
  return {
    ms,
    isOpen: !half && hours >= 1 && hours <= 12,
    hasAmPm: Boolean(half),
  };
}

/** The two sides of `9:00 - 17:00` or `9am to 5pm`. */
export function sidesOf(range: string): string[] {
  return range.split(RANGE_WORD);
}

export function parseClockRange(text: string): ClockRange | undefined {
  const sides = sidesOf(text);
  const [from, to] = sides.length === 2 ? sides.map(parseClock) : [];
  return from && to && [from, to];
}
