import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PremiumSection } from './PremiumSection';
import { PrivacySection } from './PrivacySection';
import { RegionSection } from './RegionSection';
import { WorkSection } from './WorkSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <WorkSection />
      <DataSection />
      <RegionSection />
      <PrivacySection />
      <PremiumSection />
      <AccountSection />
    </Screen>
  );
}
