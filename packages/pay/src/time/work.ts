import {
  inForce,
  rateAmountOn,
  type Instant,
  type Job,
  type LocalDate,
  type PayRules,
  type Shift,
} from '@shiftworth/records';
import { lengthOf, type Span } from '../calendar/spans';
import { localDateOf } from '../calendar/zones';
import { spansInWindow } from './spansInWindow';
import { clockedSpan, workedSpans } from './workedSpans';

/** A shift, measured, with the terms in force on its day: all a pay rule needs. */
export interface Work {
  shift: Shift;
  date: LocalDate;
  rules: PayRules;
  rate: number;
  workedMs: number;
  breakMs: number;
  nightMs: number;
}

export function workOf(job: Job, shift: Shift, now: Instant): Work {
  const date = localDateOf(shift.start, shift.zone);
  const rules = inForce(job.rules, date);
  const clocked = clockedSpan(shift, now);
  const worked = workedSpans(clocked, shift.breaks);
  const workedMs = lengthOf(worked);
  return {
    shift,
    date,
    rules,
    rate: rateAmountOn(job, shift.rateId, date),
    workedMs,
    breakMs: clocked.end - clocked.start - workedMs,
    nightMs: nightTimeIn(worked, rules, shift.zone),
  };
}

/** The same work, had one more span been worked. */
export function extendWork(work: Work, span: Span): Work {
  return {
    ...work,
    workedMs: work.workedMs + lengthOf([span]),
    nightMs: work.nightMs + nightTimeIn([span], work.rules, work.shift.zone),
  };
}

function nightTimeIn(worked: Span[], rules: PayRules, zone: string): number {
  const night = { from: rules.nightStart, to: rules.nightEnd };
  return lengthOf(spansInWindow(worked, night, zone));
}
