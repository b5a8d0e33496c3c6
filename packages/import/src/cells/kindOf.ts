import { parseClockRange } from './parseClock';
import { parseDate } from './parseDate';
import { parseStamp } from './parseStamp';
import { plainText } from './plainText';

export type CellKind = 'date' | 'clock' | 'dateAndClock' | 'range' | 'other';

export const LONGEST_DATE_OR_TIME = 60;

/** What a cell looks like, without its heading. A bare number could be anything. */
export function kindOf(cell: string): CellKind {
  const text = plainText(cell);
  if (text.length > LONGEST_DATE_OR_TIME || /^\d{1,4}$/.test(text)) {
    return 'other';
  }
  const stamp = parseStamp(text);
  if (stamp) {
    return stamp.date ? 'dateAndClock' : 'clock';
  }
  if (parseClockRange(text)) {
    return 'range';
  }
  return parseDate(text) ? 'date' : 'other';
}

export function isDateOrTime(cell: string): boolean {
  return kindOf(cell) !== 'other';
}
