import { useEffect } from 'react';
import { HOUR, MINUTE, SECOND } from '@shiftworth/pay';
import { useAppState } from '../useAppState';
import { useBackupRunner, useBackupStatus } from '../useBackupStatus';
import { useCloudObstacle, useCloudSession } from '../useCloud';
import { useNow } from '../useNow';
import { useIsSetUp } from '../useSettings';

const BETWEEN_BACKUPS_MS = 6 * HOUR;
/** Keeps a backup clear of the launch, and of the tap that made it due. */
const START_AFTER_MS = 5 * SECOND;
const RETRY_EVERY_MS = 15 * MINUTE;

/** Backs up changes when they are due. A failure is retried on a timer, on reconnecting and on coming back to the app. */
export function useAutomaticBackup(): void {
  const runner = useBackupRunner();
  const session = useCloudSession();
  const obstacle = useCloudObstacle();
  const appState = useAppState();
  const now = useNow(MINUTE);
  const isSetUp = useIsSetUp();
  const { lastAt, hasChanges, isRequested, conflict, isOtherAccount } =
    useBackupStatus();
  // A clock that was once far ahead must not hold backups up.
  const hasWaited =
    lastAt === null || Math.abs(now - lastAt) >= BETWEEN_BACKUPS_MS;
  const isDue =
    isSetUp &&
    !obstacle &&
    !conflict &&
    !isOtherAccount &&
    (isRequested || (hasChanges && hasWaited));

  useEffect(() => {
    if (session) {
      runner.onSignIn(session.userId);
    }
  }, [runner, session]);

  useEffect(() => {
    if (!isDue || !session) {
      return undefined;
    }
    const backUp = () => runner.backUp(session);
    const start = setTimeout(backUp, START_AFTER_MS);
    const retry = setInterval(backUp, RETRY_EVERY_MS);
    return () => {
      clearTimeout(start);
      clearInterval(retry);
    };
  }, [runner, session, isDue, appState]);
}
