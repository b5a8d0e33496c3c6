import type { PayLine } from '@shiftworth/pay';
import { inForce, type Job, type LocalDate } from '@shiftworth/records';

/** On a fixed job, leave and sickness are paid out of the salary too. */
export function isSalaryShare(
  { kind }: PayLine,
  job: Job,
  date: LocalDate,
): boolean {
  return kind === 'leave' || kind === 'sick'
    ? inForce(job.rules, date).rateType === 'fixed'
    : kind === 'salary';
}
