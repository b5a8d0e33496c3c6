import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@shiftworth/api';
import { useBackupRunner } from '../../hooks/useBackupStatus';
import { useCloudSession } from '../../hooks/useCloud';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMomentText } from '../../hooks/useMomentText';
import { useTask } from '../../hooks/useTask';
import type { RestoreChoice } from '../../store/backup/restoreBackup';
import { useToast } from '../../ui';
import { useConfirmReplacing } from './useConfirmReplacing';

/** Restores after asking. One that loses its connection asks again when that returns. */
export function useRestore() {
  const { t } = useTranslation();
  const runner = useBackupRunner();
  const session = useCloudSession();
  const isOnline = useIsOnline();
  const confirmReplacing = useConfirmReplacing();
  const momentText = useMomentText();
  const toast = useToast();
  const task = useTask();
  const cutOff = useRef<RestoreChoice | null>(null);

  async function restore(choice: RestoreChoice) {
    cutOff.current = null;
    const { createdAt, shiftCount } = choice.backup;
    const title = t('backup.restore.confirmTitle', {
      moment: momentText(createdAt),
    });
    if (session && (await confirmReplacing(title, shiftCount))) {
      await task.run(async () => {
        try {
          await runner.restore(session, choice);
        } catch (error) {
          cutOff.current = isApiError(error, 'unreachable') ? choice : null;
          throw error;
        }
        toast({ tone: 'success', message: t('backup.restore.done') });
      });
    }
  }

  const askAgain = useEffectEvent(
    () => cutOff.current && restore(cutOff.current),
  );
  useEffect(() => {
    if (isOnline) {
      askAgain();
    }
  }, [isOnline]);

  return { restore, error: task.error };
}
