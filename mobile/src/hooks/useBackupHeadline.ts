import { useTranslation } from 'react-i18next';
import { useRestoreError } from '../providers/RestoreErrorProvider';
import { useBackupStatus } from './useBackupStatus';
import { useCloudObstacle } from './useCloud';
import { useMomentText } from './useMomentText';

const TONE_OF = {
  choose: 'warning',
  paused: 'warning',
  restoreFailed: 'danger',
  failed: 'danger',
  filesFailed: 'warning',
  none: 'info',
  changed: 'info',
  current: 'success',
} as const;

/** How backups stand, in a few words. */
export function useBackupHeadline() {
  const { t } = useTranslation();
  const momentText = useMomentText();
  const obstacle = useCloudObstacle();
  const [restoreError] = useRestoreError();
  const { conflict, isOtherAccount, error, failedFiles, lastAt, hasChanges } =
    useBackupStatus();

  function findState(): keyof typeof TONE_OF {
    if (restoreError !== undefined) {
      return 'restoreFailed';
    }
    if (conflict || isOtherAccount) {
      return 'choose';
    }
    if (error !== undefined) {
      return 'failed';
    }
    if (lastAt === null) {
      return 'none';
    }
    if (obstacle === 'signedOut' || obstacle === 'notPremium') {
      return 'paused';
    }
    if (failedFiles > 0) {
      return 'filesFailed';
    }
    return hasChanges ? 'changed' : 'current';
  }

  const state = findState();
  const tone = TONE_OF[state];
  return {
    tone,
    needsAttention: tone === 'warning' || tone === 'danger',
    title: t(`backup.states.${state}`),
    lastBackup:
      lastAt === null
        ? undefined
        : t('backup.last', { moment: momentText(lastAt) }),
  };
}
