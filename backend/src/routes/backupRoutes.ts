import { commitBackup } from '../services/backups/commitBackup';
import { listBackups, readBackupPart } from '../services/backups/readBackups';
import { storeBackupPart } from '../services/backups/storeBackupPart';
import { collectFiles, removeFile } from '../services/media/collectFiles';
import { readFilePart, storeFilePart } from '../services/media/fileParts';
import type { Routes } from './route';

export const backupRoutes = {
  backupList: async ({ user }) => ({ backups: await listBackups(user.userId) }),
  async backupPush({ user, body, now }) {
    if (body.step === 'part') {
      await storeBackupPart(user.userId, body, now);
    } else {
      await commitBackup(user.userId, body, now);
      await collectFiles(user.userId, now);
    }
  },
  backupPull: ({ user, body }) => readBackupPart(user.userId, body),
  mediaPut: ({ user, body, now }) => storeFilePart(user.userId, body, now),
  mediaGet: ({ user, body }) => readFilePart(user.userId, body),
  mediaRemove: ({ user, body, now }) => removeFile(user.userId, body.key, now),
} satisfies Partial<Routes>;
