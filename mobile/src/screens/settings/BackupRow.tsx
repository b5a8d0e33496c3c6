import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useBackupHeadline } from '../../hooks/useBackupHeadline';
import { useIsPremium } from '../../hooks/usePremium';
import { Badge, ListRow } from '../../ui';

/** The way in from Settings. */
export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { title, lastBackup, needsAttention } = useBackupHeadline();
  return (
    <ListRow
      glyph={needsAttention ? CloudAlert : CloudUpload}
      danger={needsAttention}
      title={t('backup.title')}
      detail={needsAttention ? title : (lastBackup ?? title)}
      trailing={!isPremium && <Badge label={t('premium.badge')} />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
