import { DEFAULT_PAY_RULES, type JobForm } from '@shiftworth/records';
import { jobColors } from '@shiftworth/theme';

export function blankJobForm(weekStartsOn: number): JobForm {
  return {
    ...DEFAULT_PAY_RULES,
    weekStartsOn,
    name: '',
    color: jobColors.blue,
    amount: NaN,
  };
}
