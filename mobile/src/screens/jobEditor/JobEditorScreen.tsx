import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { JobFormPages } from '../../components/jobForm/JobFormPages';
import { JobNameField } from '../../components/jobForm/JobNameField';
import { JobPayFields } from '../../components/jobForm/JobPayFields';
import { RuleRows } from '../../components/jobForm/RuleRows';
import {
  RULE_GROUPS,
  type RuleGroupName,
} from '../../components/jobForm/ruleGroups';
import { TaskButton } from '../../components/TaskButton';
import type { AppRoutes } from '../../navigation/routes';
import { Screen, Section } from '../../ui';
import { ColorField } from './ColorField';
import { ExtraRates } from './ExtraRates';
import { FromWhenSheet } from './FromWhenSheet';
import { PayChanges } from './PayChanges';
import { RetireButtons } from './RetireButtons';
import { useJobEditor, type JobEditor } from './useJobEditor';

const PAY_RULES: RuleGroupName[] = [
  'overtime',
  'night',
  'premiums',
  'duty',
  'time',
  'mileage',
];
const PAYSLIP_RULES: RuleGroupName[] = ['payPeriod', 'deductions'];

export function JobEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'JobEditor'>) {
  const { t } = useTranslation();
  const { jobId, onlyRules } = route.params;
  const editor = useJobEditor(jobId);
  const group = onlyRules && RULE_GROUPS[onlyRules];
  const titleKey = jobId ? 'jobs.edit' : 'jobs.new';
  return (
    <JobFormPages form={editor.form}>
      <Screen
        title={t(group?.titleKey ?? titleKey)}
        onBack={navigation.goBack}
        footer={
          <TaskButton
            task={editor.saving}
            label={t('ui.save')}
            onPress={editor.submit}
          />
        }
      >
        {group ? <group.Fields /> : <WholeJob editor={editor} />}
      </Screen>
      {editor.needsDate && (
        <FromWhenSheet
          onChoose={editor.saveFrom}
          onClose={editor.keepEditing}
        />
      )}
    </JobFormPages>
  );
}

function WholeJob({ editor }: { editor: JobEditor }) {
  const { t } = useTranslation();
  const { job } = editor;
  return (
    <>
      <JobNameField />
      <ColorField />
      <JobPayFields />
      <ExtraRates />
      <Section title={t('job.rules')}>
        <RuleRows groups={PAY_RULES} />
      </Section>
      <Section title={t('job.payslip')}>
        <RuleRows groups={PAYSLIP_RULES} />
      </Section>
      {job && <PayChanges job={job} onRemoved={editor.refill} />}
      {job && <RetireButtons job={job} onDeleted={editor.leave} />}
    </>
  );
}
