import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useIsPremium, useOpenPremium } from '../../hooks/usePremium';
import { Badge, ListCard, ListRow, Section } from '../../ui';
import { BackupRow } from './BackupRow';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremium = useOpenPremium();
  const premiumBadge = !useIsPremium() && <Badge label={t('premium.badge')} />;
  return (
    <Section title={t('settings.data')}>
      <ListCard>
        <BackupRow />
        <ListRow
          glyph={FileInput}
          title={t('importing.title')}
          detail={t('importing.hint')}
          onPress={() => navigation.navigate('Import', {})}
        />
        <ListRow
          glyph={FileText}
          title={t('settings.export')}
          detail={t('settings.exportHint')}
          trailing={premiumBadge}
          onPress={() => openPremium({ name: 'Export', params: {} })}
        />
      </ListCard>
    </Section>
  );
}
