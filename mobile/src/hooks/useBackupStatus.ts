import { createContext } from 'react';
import { useStore } from 'zustand';
import { useProvided } from '../providers/useProvided';
import type { BackupRunner } from '../store/backup/backupRunner';
import { backupSlot } from '../store/backup/backupSlot';
import { changeCountSlot } from '../store/core/changeCountSlot';
import { useCloudSession } from './useCloud';
import { useSlot } from './useSlot';

export const BackupRunnerContext = createContext<BackupRunner | null>(null);

export function useBackupRunner(): BackupRunner {
  return useProvided(BackupRunnerContext);
}

export function useBackupStatus() {
  const { outcome, ...activity } = useStore(useBackupRunner().activity);
  const { userId, last, failedFiles } = useSlot(backupSlot);
  const changeCount = useSlot(changeCountSlot);
  const session = useCloudSession();
  return {
    ...activity,
    ...(session && outcome),
    failedFiles,
    lastAt: last?.at ?? null,
    hasChanges: last?.changeCount !== changeCount || failedFiles > 0,
    isOtherAccount:
      session !== null && userId !== null && userId !== session.userId,
  };
}
