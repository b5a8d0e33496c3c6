import { DAY, HOUR, MINUTE } from '@shiftworth/pay';
import { parseClock, type Clock } from './parseClock';
import { parseDate, type WrittenDate } from './parseDate';

/** A time of day, and whatever else its cell says. */
export interface Stamp {
  clock: Clock;
  date?: WrittenDate;
  /** How far that clock is ahead of UTC, in milliseconds. */
  offset?: number;
}

const DATE_AND_TIME =
  /^(.*?\d.*?)[t ](\d\d?(?:[:.h]\d\d[\d:.]*(?: ?[ap]\.? ?m\.?| uhr)?| ?[ap]m|h)) ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/;
const SERIAL = /^(\d{5})[.,](\d+)$/;

export function parseStamp(text: string): Stamp | undefined {
  const clock = parseClock(text);
  return clock ? { clock } : (parseDateAndTime(text) ?? parseSerial(text));
}

function parseDateAndTime(text: string): Stamp | undefined {
  const [, day = '', time = '', utc, sign, hours = 0, minutes = 0] =
    DATE_AND_TIME.exec(text) ?? [];
  const date = parseDate(day);
  const clock = parseClock(time);
  const ahead =
    (Number(hours) * HOUR + Number(minutes) * MINUTE) * (sign === '-' ? -1 : 1);
  return (
    date && clock && { date, clock, offset: utc || sign ? ahead : undefined }
  );
}

/** A spreadsheet's count of days, whose fraction is the time. */
function parseSerial(text: string): Stamp | undefined {
  const [, days = '', fraction] = SERIAL.exec(text) ?? [];
  const date = parseDate(days);
  const ms = Math.round((Number(`0.${fraction}`) * DAY) / MINUTE) * MINUTE;
  return date && { date, clock: { ms, isOpen: false, hasAmPm: false } };
}
