import {
  DEFAULT_PAY_RULES,
  DEFAULT_PAYROLL,
  type Job,
  type JobForm,
} from '@shiftworth/records';
import { jobColors } from '@shiftworth/theme';

/** A new job, in a colour that the other jobs do not have. */
export function blankJobForm(
  weekStartsOn: number,
  otherJobs: Job[] = [],
): JobForm {
  const unused = Object.values(jobColors).find(color =>
    otherJobs.every(job => job.color !== color),
  );
  return {
    ...DEFAULT_PAY_RULES,
    ...DEFAULT_PAYROLL,
    weekStartsOn,
    name: '',
    color: unused ?? jobColors.blue,
    amount: NaN,
    extraRates: [],
  };
}
