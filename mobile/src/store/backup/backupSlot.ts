import { z } from 'zod';
import { idSchema, instantSchema } from '@shiftworth/records';
import type { Slot } from '../core/slot';

export const backupStateSchema = z.object({
  /** The only account that this phone's records may go to. */
  userId: idSchema.nullable(),
  /** The cloud backups that this phone made or was shown, and so may build on. */
  knownRevisions: z.array(idSchema),
  /** The backup that the records last matched. */
  last: z
    .object({ revision: idSchema, at: instantSchema, changeCount: z.int() })
    .nullable(),
  failedFiles: z.int(),
});

export type BackupState = z.infer<typeof backupStateSchema>;

export const backupSlot: Slot<BackupState> = {
  key: 'backup',
  schema: backupStateSchema,
  empty: { userId: null, knownRevisions: [], last: null, failedFiles: 0 },
};

/** The keys of this phone's files in the cloud, so that a deleted photo can be removed there too. */
export const cloudFilesSlot: Slot<string[]> = {
  key: 'backup/files',
  schema: z.array(idSchema),
  empty: [],
};
