import { z } from 'zod';

export const LIMITS = {
  nameLength: 40,
  noteLength: 2000,
  shiftHours: 36,
  amount: 1_000_000_000,
  multiplier: 10,
  entryLength: 20_000,
  entryPhotos: 10,
  clipMinutes: 5,
} as const;

// A schema's messages are codes. Forms use the same schemas and translate them.

export const idSchema = z.string().min(1);

/** Milliseconds since 1970. */
export type Instant = number;
export const instantSchema = z.int();

/** Clocked times are kept to the second. */
export function wholeSecond(instant: Instant): Instant {
  return Math.floor(instant / 1000) * 1000;
}

/** A day on the calendar, in no time zone: `2027-01-07`. Sorts as text. */
export type LocalDate = string;
export const localDateSchema = z.iso.date('dateNeeded');

/** A time on the wall clock: `22:00`. Sorts as text. */
export type ClockTime = string;
export const clockTimeSchema = z.iso.time({
  precision: -1,
  error: 'timeNeeded',
});

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameNeeded')
  .refine(fitsIn(LIMITS.nameLength), 'nameTooLong');

export const noteSchema = z
  .string()
  .refine(fitsIn(LIMITS.noteLength), 'noteTooLong');

export const amountSchema = z
  .number('numberNeeded')
  .min(0, 'amountNegative')
  .max(LIMITS.amount, 'amountTooLarge');

export const multiplierSchema = z
  .number('numberNeeded')
  .min(1, 'multiplierRange')
  .max(LIMITS.multiplier, 'multiplierRange');

/** Counts characters, where `length` would count an emoji as two. */
export function fitsIn(characters: number) {
  return (text: string) =>
    text.length <= characters || [...text].length <= characters;
}
