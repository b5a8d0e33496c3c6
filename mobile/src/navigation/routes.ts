import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LocalDate, Shift } from '@shiftworth/records';
import type { RuleGroupName } from '../components/jobForm/ruleGroups';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Settings: undefined;
};

export type AppRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Edits `shift`, or else adds one, on `date` if that is given. */
  ShiftEditor: { shift?: Shift; date?: LocalDate };
  Jobs: undefined;
  /** Adds a job when there is no `jobId`. */
  JobEditor: { jobId?: string; onlyRules?: RuleGroupName };
  LockSettings: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
