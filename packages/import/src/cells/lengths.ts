import { DAY, HOUR, MINUTE, SECOND } from '@shiftworth/pay';
import { parseDecimal } from '@shiftworth/records';

/** What a bare number means in a column of breaks. */
export type BreakUnit = 'minutes' | 'hours' | 'mostlyMinutes' | 'unknown';

const HOURS = '(?:h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|u|uur|uren)';
const MINUTES = "(?:m|mn|mins?|minut[a-z]*|')";
const WITH_COLON = new RegExp(`^(\\d+):([0-5]\\d)(?::(\\d\\d))? ?${HOURS}?$`);
const WITH_UNITS = new RegExp(
  `^(?:([\\d.,]+) ?${HOURS}\\.? ?)?(?:([\\d.,]+) ?${MINUTES}?\\.?)?$`,
);
const NUMBER = /^[\d.,]+$/;
const MAY_BE_MINUTES = /^\d+[.,](15|20|30?|40|45)$/;
const A_HALF = new RegExp(` ?1[/⁄]2 ?${HOURS}?$`);
const SHORTEST_BREAK_MIN = 5;
const MOST_HOURS = 48;

/** `0:30`, `1h30`, `0,5 h`, `1/2 hr` or `45 min`. */
function statedLength(written: string): number {
  const text = written.replace(A_HALF, '.5h');
  const match = text ? (WITH_COLON.exec(text) ?? WITH_UNITS.exec(text)) : null;
  return match
    ? numberIn(match[1]) * HOUR +
        numberIn(match[2]) * MINUTE +
        numberIn(match[3]) * SECOND
    : NaN;
}

/** Lengths are never written with thousands, so either mark is the decimal one. */
function numberIn(text?: string): number {
  return text ? parseDecimal(text, text.includes(',') ? ',' : '.') : 0;
}

function asHoursAndMinutes(text: string): number {
  return statedLength(
    text.replace(
      /[.,](\d+)/,
      (_, digits: string) => `:${digits.padEnd(2, '0')}`,
    ),
  );
}

/** Every length, in milliseconds, that a duration may mean. */
export function durationsIn(text: string): number[] {
  if (!NUMBER.test(text)) {
    return [statedLength(text)].filter(Number.isFinite);
  }
  const number = numberIn(text);
  const asHours = number <= MOST_HOURS ? [number * HOUR] : [];
  if (/^\d+$/.test(text)) {
    return [...asHours, number * MINUTE, number * SECOND];
  }
  // Too much for hours, and minutes have no decimals: it is money.
  if (asHours.length === 0) {
    return [];
  }
  // A spreadsheet keeps a length as a fraction of a day.
  const asDays = number < 1 ? [number * DAY] : [];
  return [...asHours, asHoursAndMinutes(text), ...asDays].filter(
    Number.isFinite,
  );
}

/** Every length that a break may mean: `0.30` is 18 minutes or 30. */
export function breakLengthsIn(text: string, unit: BreakUnit): number[] {
  const number = NUMBER.test(text) ? numberIn(text) : NaN;
  if (Number.isNaN(number)) {
    return [statedLength(text)].filter(Number.isFinite);
  }
  if (
    number === 0 ||
    unit === 'minutes' ||
    (unit !== 'hours' && number >= SHORTEST_BREAK_MIN)
  ) {
    return [number * MINUTE];
  }
  if (unit === 'mostlyMinutes' && Number.isInteger(number)) {
    return [number * HOUR, number * MINUTE];
  }
  return MAY_BE_MINUTES.test(text)
    ? [number * HOUR, asHoursAndMinutes(text)]
    : [number * HOUR];
}

export function breakUnitOf(heading: string, cells: string[]): BreakUnit {
  if (new RegExp(`\\b${MINUTES}\\b`).test(heading)) {
    return 'minutes';
  }
  if (new RegExp(`\\b${HOURS}\\b`).test(heading)) {
    return 'hours';
  }
  return cells.some(cell => numberIn(cell) >= SHORTEST_BREAK_MIN)
    ? 'mostlyMinutes'
    : 'unknown';
}
