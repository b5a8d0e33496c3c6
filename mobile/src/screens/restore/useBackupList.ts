import { useEffect, useReducer, useState } from 'react';
import type { BackupSummary } from '@shiftworth/api';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import type { Loadable } from '../../hooks/useSlot';
import type { CloudSession } from '../../services/cloud';

const LOADING = { data: undefined, error: undefined };

/** The account's backups, newest first. It is fetched again after each new one. */
export function useBackupList({ api }: CloudSession) {
  const { lastAt } = useBackupStatus();
  const [list, setList] = useState<Loadable<BackupSummary[]>>(LOADING);
  const [tries, onRetry] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isWanted = true;
    setList(LOADING);
    api('backupList', {}).then(
      ({ backups }) => isWanted && setList({ ...LOADING, data: backups }),
      error => isWanted && setList({ ...LOADING, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [api, lastAt, tries]);

  return { ...list, onRetry };
}
