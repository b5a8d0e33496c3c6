import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import { jobFormSchema } from '@shiftworth/records';
import { CurrencyField } from '../../components/CurrencyField';
import { blankJobForm } from '../../components/jobForm/blankJobForm';
import { JobFormPages } from '../../components/jobForm/JobFormPages';
import { JobNameField } from '../../components/jobForm/JobNameField';
import { JobPayFields } from '../../components/jobForm/JobPayFields';
import { RuleRows } from '../../components/jobForm/RuleRows';
import { TaskButton } from '../../components/TaskButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import { useTask } from '../../hooks/useTask';
import { FormatProvider } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { finishOnboarding } from '../../store/settingsActions';
import { Chip, ChipStrip, Hint, Screen, Section, Text } from '../../ui';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useRecordStore();
  const [settings, setSettings] = useState(useSettings());
  const form = useSchemaForm(
    jobFormSchema,
    blankJobForm(settings.weekStartsOn),
  );
  const saving = useTask();
  const save = form.handleSubmit(job =>
    saving.run(() => finishOnboarding(store, settings, job)),
  );

  const footer = (
    <TaskButton task={saving} label={t('onboarding.start')} onPress={save} />
  );

  return (
    <FormatProvider currency={settings.currency}>
      <JobFormPages form={form}>
        <Screen title={t('onboarding.title')} footer={footer}>
          <Text color="muted">{t('onboarding.intro')}</Text>
          <ChipStrip>
            <Chip
              glyph={CloudDownload}
              label={t('onboarding.restore')}
              onPress={() => navigation.navigate('Restore')}
            />
            <Chip
              glyph={FileInput}
              label={t('onboarding.import')}
              onPress={() =>
                navigation.navigate('Import', { currency: settings.currency })
              }
            />
          </ChipStrip>
          <JobNameField />
          <JobPayFields />
          <Section title={t('job.rules')}>
            <RuleRows groups={['overtime', 'night']} />
            <Hint>{t('onboarding.rulesHint')}</Hint>
          </Section>
          <CurrencyField
            value={settings.currency}
            onChange={currency => setSettings({ ...settings, currency })}
          />
        </Screen>
      </JobFormPages>
    </FormatProvider>
  );
}
