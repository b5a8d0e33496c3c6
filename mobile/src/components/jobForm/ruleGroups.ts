import { deductionRules } from './rules/deductionRules';
import { dutyRules } from './rules/dutyRules';
import { mileageRules } from './rules/mileageRules';
import { nightRules } from './rules/nightRules';
import { overtimeRules } from './rules/overtimeRules';
import { payPeriodRules } from './rules/payPeriodRules';
import { premiumRules } from './rules/premiumRules';
import { timeRules } from './rules/timeRules';

export const RULE_GROUPS = {
  overtime: overtimeRules,
  night: nightRules,
  premiums: premiumRules,
  duty: dutyRules,
  time: timeRules,
  mileage: mileageRules,
  payPeriod: payPeriodRules,
  deductions: deductionRules,
};

export type RuleGroupName = keyof typeof RULE_GROUPS;

export type JobFormRoutes = {
  JobBasics: undefined;
  JobRules: { group: RuleGroupName };
};
