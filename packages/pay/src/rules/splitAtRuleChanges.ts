import type { DateRange, Job } from '@shiftworth/records';
import { addDays } from '../calendar/dates';

/** Cuts a range into parts that each have one version of the job's rules. */
export function splitAtRuleChanges(job: Job, range: DateRange): DateRange[] {
  const parts: DateRange[] = [];
  let from = range.from;
  for (const { from: change } of job.rules) {
    if (change !== null && from < change && change <= range.to) {
      parts.push({ from, to: addDays(change, -1) });
      from = change;
    }
  }
  return [...parts, { from, to: range.to }];
}
