import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackupProgress } from '../../components/BackupProgress';
import { CloudObstacleBanner } from '../../components/CloudObstacleBanner';
import { FailureBanner } from '../../components/FailureBanner';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useCloudObstacle, useCloudSession } from '../../hooks/useCloud';
import { useSlot } from '../../hooks/useSlot';
import { settingsSlot } from '../../store/slots';
import { Button, Screen, Text } from '../../ui';
import { BackupList } from './BackupList';
import { UndoSection } from './UndoSection';
import { useRestore } from './useRestore';

export function RestoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCloudSession();
  const obstacle = useCloudObstacle();
  const isOnboarding = useSlot(settingsSlot) === null;
  const { running } = useBackupStatus();
  const { restore, error } = useRestore();
  return (
    <Screen title={t('backup.restore.title')} onBack={navigation.goBack}>
      <Text color="muted">{t('backup.restore.intro')}</Text>
      {obstacle ? (
        <CloudObstacleBanner obstacle={obstacle} />
      ) : (
        <FailureBanner error={error} />
      )}
      {running ? (
        <BackupProgress />
      ) : (
        <>
          {session && !obstacle && (
            <BackupList session={session} onChoose={restore} />
          )}
          <UndoSection />
          {session && isOnboarding && (
            <Button
              look="plain"
              label={t('backup.restore.otherAccount')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
