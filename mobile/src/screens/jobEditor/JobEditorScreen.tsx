import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { JobFormPages } from '../../components/jobForm/JobFormPages';
import { JobNameField } from '../../components/jobForm/JobNameField';
import { JobPayFields } from '../../components/jobForm/JobPayFields';
import { RuleRows } from '../../components/jobForm/RuleRows';
import { RULE_GROUPS } from '../../components/jobForm/ruleGroups';
import { TaskButton } from '../../components/TaskButton';
import type { AppRoutes } from '../../navigation/routes';
import { Screen, Section } from '../../ui';
import { ColorField } from './ColorField';
import { ExtraRates } from './ExtraRates';
import { FromWhenSheet } from './FromWhenSheet';
import { PayChanges } from './PayChanges';
import { RetireButtons } from './RetireButtons';
import { useJobEditor } from './useJobEditor';

export function JobEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'JobEditor'>) {
  const { t } = useTranslation();
  const { jobId, onlyRules } = route.params;
  const editor = useJobEditor(jobId);
  const { job, form, saving } = editor;
  const group = onlyRules && RULE_GROUPS[onlyRules];

  const footer = (
    <TaskButton task={saving} label={t('ui.save')} onPress={editor.submit} />
  );

  return (
    <JobFormPages form={form}>
      {group ? (
        <Screen
          title={t(group.titleKey)}
          onBack={navigation.goBack}
          footer={footer}
        >
          <group.Fields />
        </Screen>
      ) : (
        <Screen
          title={t(jobId ? 'jobs.edit' : 'jobs.new')}
          onBack={navigation.goBack}
          footer={footer}
        >
          <JobNameField />
          <ColorField />
          <JobPayFields />
          <ExtraRates />
          <Section title={t('job.rules')}>
            <RuleRows
              groups={[
                'overtime',
                'night',
                'premiums',
                'duty',
                'time',
                'mileage',
              ]}
            />
          </Section>
          <Section title={t('job.payslip')}>
            <RuleRows groups={['payPeriod', 'deductions']} />
          </Section>
          {job && <PayChanges job={job} onRemoved={editor.startOver} />}
          {job && <RetireButtons job={job} onDeleted={editor.leave} />}
        </Screen>
      )}
      {editor.needsDate && (
        <FromWhenSheet
          onChoose={editor.saveFrom}
          onClose={editor.keepEditing}
        />
      )}
    </JobFormPages>
  );
}
