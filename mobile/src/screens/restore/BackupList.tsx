import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { useMomentText } from '../../hooks/useMomentText';
import type { CloudSession } from '../../services/cloud';
import type { RestoreChoice } from '../../store/backup/restoreBackup';
import { Badge, ListCard, ListRow, Notice, Section } from '../../ui';
import { useBackupList } from './useBackupList';

interface Props {
  session: CloudSession;
  onChoose(choice: RestoreChoice): void;
}

export function BackupList({ session, onChoose }: Props) {
  const { t } = useTranslation();
  const momentText = useMomentText();
  return (
    <Loaded {...useBackupList(session)}>
      {shown =>
        shown.length === 0 ? (
          <Notice
            title={t('backup.restore.none')}
            message={t('backup.restore.noneHint')}
          />
        ) : (
          <Section title={t('backup.restore.choose')}>
            <ListCard>
              {shown.map((backup, index) => (
                <ListRow
                  key={backup.revision}
                  title={momentText(backup.createdAt)}
                  detail={t('backup.shifts', { count: backup.shiftCount })}
                  trailing={
                    index === 0 && <Badge label={t('backup.restore.latest')} />
                  }
                  onPress={() => onChoose({ backup, shown })}
                />
              ))}
            </ListCard>
          </Section>
        )
      }
    </Loaded>
  );
}
