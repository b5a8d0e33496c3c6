import { useTranslation } from 'react-i18next';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { Card, Column, Meter, Text } from '../ui';

/** Draws nothing unless a backup or a restore is running. */
export function BackupProgress() {
  const { t } = useTranslation();
  const { running, progress } = useBackupStatus();
  return (
    running && (
      <Card>
        <Column gap="md">
          <Text variant="strong">{t(`backup.running.${running}`)}</Text>
          <Meter label={t(`backup.running.${running}`)} share={progress} />
        </Column>
      </Card>
    )
  );
}
