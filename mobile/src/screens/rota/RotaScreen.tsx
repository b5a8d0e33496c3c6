import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RotaGate } from '../../components/RotaGate';
import { Screen } from '../../ui';
import { RotationSection } from './RotationSection';
import { RotaTools } from './RotaTools';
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
          <RotaTools />
        </Screen>
      )}
    </RotaGate>
  );
}
