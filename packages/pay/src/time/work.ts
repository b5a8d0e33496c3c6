import {
  inForce,
  rateAmountOn,
  type Break,
  type Instant,
  type Job,
  type LocalDate,
  type Shift,
  type Versions,
} from '@shiftworth/records';
import { dateOfDay, type DayNumber } from '../calendar/dates';
import { lengthOf, type Span } from '../calendar/spans';
import { localDayOf, onWallClock } from '../calendar/zones';
import type { Terms } from '../terms';
import { clockedSpan } from './clockedSpan';
import { clockedMs, workedSpans } from './workedSpans';

/** A shift, measured, with the terms in force on its day: all a pay rule needs. */
export interface Work {
  shift: Shift;
  date: LocalDate;
  day: DayNumber;
  rules: Terms;
  rate: number;
  /** The paid time, as readings of the local clock. */
  spans: Span[];
  /** Time worked, or taken as leave or sickness. Paid breaks are part of it. */
  paidMs: number;
  unpaidBreakMs: number;
  paidBreakMs: number;
}

export function workOf(
  job: Job,
  terms: Versions<Terms>,
  shift: Shift,
  now: Instant,
): Work {
  const day = localDayOf(shift.start, shift.zone);
  const date = dateOfDay(day);
  const rules = inForce(terms, date);
  const clocked = clockedSpan(shift, rules, now);
  const less = (breaks: Break[]) =>
    workedSpans(clocked, breaks, shift.zone, rules);

  const unpaidBreaks = shift.breaks.filter(({ paid }) => !paid);
  const hasPaidBreak = unpaidBreaks.length < shift.breaks.length;
  const spans = less(unpaidBreaks);
  const paidMs = lengthOf(spans);
  return {
    shift,
    date,
    day,
    rules,
    rate: rateAmountOn(job, shift.rateId, date),
    spans,
    paidMs,
    unpaidBreakMs: clockedMs(clocked, shift.zone, rules) - paidMs,
    paidBreakMs: hasPaidBreak ? paidMs - lengthOf(less(shift.breaks)) : 0,
  };
}

/** The same work, had one more span been worked. */
export function extendWork(work: Work, span: Span): Work {
  const spans = [...work.spans, ...onWallClock([span], work.shift.zone)];
  return { ...work, spans, paidMs: lengthOf(spans) };
}
