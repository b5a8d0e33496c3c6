import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  DateRange,
  LocalDate,
  Rotation,
  Shift,
  ShiftFilter,
  Template,
} from '@shiftworth/records';
import type { RuleGroupName } from '../components/jobForm/ruleGroups';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Stats: undefined;
  Diary: undefined;
  Settings: undefined;
};

export type AppRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Edits `shift`, or else adds one, on `date` if that is given. */
  ShiftEditor: { shift?: Shift; planned?: boolean; date?: LocalDate };
  Jobs: undefined;
  /** Adds a job when there is no `jobId`. */
  JobEditor: { jobId?: string; onlyRules?: RuleGroupName };
  LockSettings: undefined;
  Privacy: undefined;
  /** After a purchase it gives way to `next`, or else goes back. */
  Paywall: { next?: PremiumDestination };
  Payslips: { jobId?: string };
  /** The pay period that holds `date`. */
  Payslip: { jobId: string; date: LocalDate };
  Rota: undefined;
  /** Adds one when there is no `template`. */
  TemplateEditor: { template?: Template };
  /** Adds one when there is no `rotation`. */
  RotationEditor: { rotation?: Rotation };
  LayRotation: { rotation: Rotation; range: DateRange };
  Import: { currency?: string };
  SignIn: undefined;
  DeleteAccount: undefined;
  Backup: undefined;
  Restore: undefined;
  Community: undefined;
  Simulator: undefined;
  Export: { range?: DateRange; filter?: ShiftFilter };
  PdfPreview: { uri: string };
  /** Adds an entry when there is no `entryId`. */
  DiaryEditor: { entryId?: string };
};

export type PremiumDestination =
  | { name: 'Export'; params: AppRoutes['Export'] }
  | { name: 'Simulator'; params?: undefined }
  | { name: 'DiaryEditor'; params: AppRoutes['DiaryEditor'] };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
