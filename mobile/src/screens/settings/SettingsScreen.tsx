import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { PrivacySection } from './PrivacySection';
import { RegionSection } from './RegionSection';
import { WorkSection } from './WorkSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <WorkSection />
      <RegionSection />
      <PrivacySection />
    </Screen>
  );
}
