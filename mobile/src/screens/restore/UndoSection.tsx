import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackupRunner } from '../../hooks/useBackupStatus';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { useMomentText } from '../../hooks/useMomentText';
import { undoSlot } from '../../store/backup/undoSlots';
import { ListCard, ListRow, Section, useToast } from '../../ui';
import { useConfirmReplacing } from './useConfirmReplacing';

/** Needs no connection, account or premium. */
export function UndoSection() {
  const { t } = useTranslation();
  const runner = useBackupRunner();
  const confirmReplacing = useConfirmReplacing();
  const momentText = useMomentText();
  const attempt = useAttempt();
  const toast = useToast();
  const { data, error } = useLoadedSlot(undoSlot);
  if (!data) {
    return <FailureBanner error={error} />;
  }
  const { replacedAt, replacedBy, shiftCount } = data;
  const moment = momentText(replacedAt);

  async function undo() {
    const title = t('backup.undo.confirmTitle', { moment });
    if (await confirmReplacing(title, shiftCount)) {
      await runner.undo();
      toast({ tone: 'success', message: t('backup.undo.done') });
    }
  }

  return (
    <Section title={t('backup.undo.heading')}>
      <ListCard>
        <ListRow
          glyph={Undo2}
          title={t(`backup.undo.after.${replacedBy}`)}
          detail={t('backup.undo.detail', {
            moment,
            shifts: t('backup.shifts', { count: shiftCount }),
          })}
          onPress={() => attempt(undo)}
        />
      </ListCard>
    </Section>
  );
}
