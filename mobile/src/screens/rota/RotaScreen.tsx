import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RotaGate } from '../../components/RotaGate';
import { Screen } from '../../ui';
import { ReminderSettings } from './ReminderSettings';
import { RotationSection } from './RotationSection';
import { ShareRota } from './ShareRota';
import { TemplateSection } from './TemplateSection';

export function RotaScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RotaGate>
      {({ templates, rotations }, activeJob) => (
        <Screen title={t('rota.title')} onBack={navigation.goBack}>
          <TemplateSection templates={templates} activeJob={activeJob} />
          <RotationSection rotations={rotations} />
          <ReminderSettings />
          <ShareRota />
        </Screen>
      )}
    </RotaGate>
  );
}
