import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { BackupProgress } from '../../components/BackupProgress';
import { FailureBanner } from '../../components/FailureBanner';
import { useBackupHeadline } from '../../hooks/useBackupHeadline';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useCloudObstacle } from '../../hooks/useCloud';
import { useRestoreError } from '../../providers/RestoreErrorProvider';
import { Banner, Hint, Notice } from '../../ui';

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
      <Hint>{t('backup.about')}</Hint>
    </>
  );
}
