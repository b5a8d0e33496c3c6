import { useEffect, useEffectEvent, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@shiftworth/api';
import { useBackupRunner } from '../../hooks/useBackupStatus';
import { useCloudSession } from '../../hooks/useCloud';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMomentText } from '../../hooks/useMomentText';
import { useRestoreError } from '../../providers/RestoreErrorProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { RestoreChoice } from '../../store/backup/restoreBackup';
import { useToast } from '../../ui';
import { useConfirmReplacing } from './useConfirmReplacing';

/** Restores after asking. One that loses its connection asks again when that returns. */
export function useRestore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const runner = useBackupRunner();
  const session = useCloudSession();
  const isOnline = useIsOnline();
  const confirmReplacing = useConfirmReplacing();
  const momentText = useMomentText();
  const toast = useToast();
  const failureText = useFailureText();
  const [error, setError] = useRestoreError();
  const cutOff = useRef<RestoreChoice | null>(null);

  async function restore(choice: RestoreChoice) {
    cutOff.current = null;
    const { createdAt, shiftCount } = choice.backup;
    const title = t('backup.restore.confirmTitle', {
      moment: momentText(createdAt),
    });
    if (!session || !(await confirmReplacing(title, shiftCount))) {
      return;
    }
    setError(undefined);
    try {
      await runner.restore(session, choice);
      toast({ tone: 'success', message: t('backup.restore.done') });
    } catch (failure) {
      cutOff.current = isApiError(failure, 'unreachable') ? choice : null;
      haptics.play('error');
      setError(failure);
      if (!navigation.isFocused()) {
        toast({ tone: 'danger', message: failureText(failure) });
      }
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

  // Going back shows that the error was read. An unlock closes the screen without this event.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setError(undefined)),
    [navigation, setError],
  );

  return { restore, error };
}
