import { createStore } from 'zustand/vanilla';
import { Failure } from '../../i18n/Failure';
import type { CloudSession } from '../../services/cloud';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { RecordStore } from '../core/recordStore';
import { claimRecords } from './backupOwner';
import { pushBackup, type PushOutcome } from './pushBackup';
import { undoReplacement } from './replaceRecords';
import { restoreBackup, type RestoreChoice } from './restoreBackup';

interface Activity {
  running: 'backup' | 'restore' | null;
  /** From 0 to 1. */
  progress: number;
  /** The user asked for a backup, and it has not been made yet. */
  isRequested: boolean;
  /** How the last backup ended. */
  outcome: PushOutcome & { error?: unknown };
}

export type BackupRunner = ReturnType<typeof createBackupRunner>;

/** Lets one backup, restore or undo run at a time, and tells screens how it is going. */
export function createBackupRunner(store: RecordStore, files: AttachmentFiles) {
  const activity = createStore<Activity>(() => ({
    running: null,
    progress: 0,
    isRequested: false,
    outcome: {},
  }));
  const report = (progress: number) => activity.setState({ progress });
  const fail = (error: unknown) => activity.setState({ outcome: { error } });

  async function alone(
    running: Activity['running'],
    work: () => Promise<void>,
  ) {
    if (activity.getState().running) {
      throw new Failure('backup.refusals.busy');
    }
    activity.setState({ running, progress: 0, outcome: {} });
    try {
      await work();
      activity.setState({ isRequested: false });
    } finally {
      activity.setState({ running: null });
    }
  }

  return {
    activity,
    request: () => activity.setState({ isRequested: true }),
    /** Does nothing while something else runs. A failure goes to `activity`. */
    async backUp(session: CloudSession) {
      if (!activity.getState().running) {
        await alone('backup', async () => {
          activity.setState({
            outcome: await pushBackup(store, files, session, report),
          });
        }).catch(fail);
      }
    },
    restore: (session: CloudSession, choice: RestoreChoice) =>
      alone('restore', () =>
        restoreBackup(store, files, session, choice, report),
      ),
    undo: () => alone('restore', () => undoReplacement(store, files)),
    onSignIn(userId: string) {
      activity.setState({ outcome: {} });
      store.change(draft => claimRecords(draft, userId)).catch(fail);
    },
  };
}
