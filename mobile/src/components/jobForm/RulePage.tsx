import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JobForm } from '@shiftworth/records';
import { Button, Screen } from '../../ui';
import { RULE_GROUPS, type JobFormRoutes } from './ruleGroups';

export function RulePage({
  navigation,
  route,
}: NativeStackScreenProps<JobFormRoutes, 'JobRules'>) {
  const { t } = useTranslation();
  const form = useFormContext<JobForm>();
  const { titleKey, fields, Fields } = RULE_GROUPS[route.params.group];

  async function finish() {
    if (await form.trigger(fields, { shouldFocus: true })) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(titleKey)}
      onBack={navigation.goBack}
      footer={<Button label={t('ui.done')} onPress={finish} />}
    >
      <Fields />
    </Screen>
  );
}
