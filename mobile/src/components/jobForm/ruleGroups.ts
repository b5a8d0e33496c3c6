import { dutyRules } from './rules/dutyRules';
import { nightRules } from './rules/nightRules';
import { overtimeRules } from './rules/overtimeRules';

export const RULE_GROUPS = {
  overtime: overtimeRules,
  night: nightRules,
  duty: dutyRules,
};

export type RuleGroupName = keyof typeof RULE_GROUPS;

export const RULE_GROUP_NAMES = Object.keys(RULE_GROUPS) as RuleGroupName[];

export type JobFormRoutes = {
  JobBasics: undefined;
  JobRules: { group: RuleGroupName };
};
