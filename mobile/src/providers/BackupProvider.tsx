import { useState, type ReactNode } from 'react';
import { useAutomaticBackup } from '../hooks/background/useAutomaticBackup';
import { BackupRunnerContext } from '../hooks/useBackupStatus';
import { createBackupRunner } from '../store/backup/backupRunner';
import { RestoreErrorProvider } from './RestoreErrorProvider';
import { useServices } from './ServicesProvider';
import { useRecordStore } from './StoreProvider';

/** Belongs outside the lock, which remounts its children: a running backup must outlive an unlock. */
export function BackupProvider({ children }: { children: ReactNode }) {
  const store = useRecordStore();
  const { files } = useServices().media;
  const [runner] = useState(() => createBackupRunner(store, files));
  return (
    <BackupRunnerContext.Provider value={runner}>
      <RestoreErrorProvider>{children}</RestoreErrorProvider>
      <AutomaticBackup />
    </BackupRunnerContext.Provider>
  );
}

function AutomaticBackup() {
  useAutomaticBackup();
  return null;
}
