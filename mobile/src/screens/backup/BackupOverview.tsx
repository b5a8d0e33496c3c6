import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { BackupProgress } from '../../components/BackupProgress';
import { FailureBanner } from '../../components/FailureBanner';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useCloudObstacle } from '../../hooks/useCloud';
import { useRestoreError } from '../../providers/RestoreErrorProvider';
import { Banner, Notice, Text } from '../../ui';
import { useBackupHeadline } from './useBackupHeadline';

export function BackupOverview() {
  const { t } = useTranslation();
  const obstacle = useCloudObstacle();
  const { tone, title, lastBackup } = useBackupHeadline();
  const { error, fileError, failedFiles } = useBackupStatus();
  const [restoreError] = useRestoreError();
  return (
    <>
      <Notice
        tone={tone}
        glyph={tone === 'info' ? CloudUpload : undefined}
        title={title}
        message={lastBackup}
      />
      <BackupProgress />
      {failedFiles > 0 && (
        <Banner
          tone="warning"
          message={t('backup.failedFiles', { count: failedFiles })}
        />
      )}
      {!obstacle && (
        <FailureBanner error={restoreError ?? error ?? fileError} />
      )}
      <Text variant="caption" color="muted">
        {t('backup.about')}
      </Text>
    </>
  );
}
