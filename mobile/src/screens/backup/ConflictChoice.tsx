import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '@shiftworth/api';
import { useAttempt } from '../../hooks/useAttempt';
import { useMomentText } from '../../hooks/useMomentText';
import { useShiftCount } from '../../hooks/useShiftCount';
import { useSlot } from '../../hooks/useSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import { agreeToOverwrite } from '../../store/backup/consentActions';
import { changedAtSlot } from '../../store/core/changeCountSlot';
import { Button, ListCard, ListRow, Text, useConfirm } from '../../ui';

interface Props {
  conflict: BackupSummary;
  onAgreed(): void;
}

export function ConflictChoice({ conflict, onAgreed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useRecordStore();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const momentText = useMomentText();
  const changedAt = useSlot(changedAtSlot);
  const inCloud = t('backup.shifts', { count: conflict.shiftCount });
  const onPhone = t('backup.shifts', { count: useShiftCount() });

  async function keepPhone() {
    const agreed = await confirm({
      title: t('backup.conflict.confirmTitle'),
      message: t('backup.conflict.confirmMessage', { inCloud, onPhone }),
      confirmLabel: t('backup.conflict.confirm'),
      danger: true,
    });
    if (agreed) {
      await agreeToOverwrite(store, conflict.revision);
      onAgreed();
    }
  }

  return (
    <>
      <Text role="heading" variant="figure">
        {t('backup.conflict.title')}
      </Text>
      <Text color="muted">{t('backup.conflict.message')}</Text>
      <ListCard>
        <ListRow
          glyph={Cloud}
          title={t('backup.conflict.cloud', { inCloud })}
          detail={t('backup.conflict.backedUp', {
            moment: momentText(conflict.createdAt),
          })}
        />
        <ListRow
          glyph={Smartphone}
          title={t('backup.conflict.phone', { onPhone })}
          detail={
            changedAt === null
              ? undefined
              : t('backup.conflict.changed', { moment: momentText(changedAt) })
          }
        />
      </ListCard>
      <Button
        label={t('backup.conflict.useCloud')}
        onPress={() => navigation.navigate('Restore')}
      />
      <Button
        look="softDanger"
        label={t('backup.conflict.keepPhone')}
        onPress={() => attempt(keepPhone)}
      />
    </>
  );
}
