import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSlot } from '../../hooks/useSlot';
import { lockSlot } from '../../store/lock/lockSlot';
import { ListCard, ListRow, Section } from '../../ui';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lock = useSlot(lockSlot);
  return (
    <Section title={t('settings.privacy.section')}>
      <ListCard>
        <ListRow
          glyph={Lock}
          title={t('settings.lock')}
          detail={t(lock.enabled ? 'ui.on' : 'ui.off')}
          onPress={() => navigation.navigate('LockSettings')}
        />
        <ListRow
          glyph={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </Section>
  );
}
