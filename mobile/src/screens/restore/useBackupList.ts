import { useCallback } from 'react';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useRequest } from '../../hooks/useRequest';
import type { CloudSession } from '../../services/cloud';

/** The account's backups, newest first. It is fetched again after each new one. */
export function useBackupList({ api }: CloudSession) {
  const { lastAt } = useBackupStatus();
  const request = useCallback(
    () => api('backupList', {}).then(({ backups }) => backups),
    [api],
  );
  return useRequest(request, lastAt);
}
