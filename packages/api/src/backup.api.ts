import { z } from 'zod';
import { instantSchema } from '@shiftworth/records';
import {
  LARGE_BODY_BYTES,
  nothing,
  SMALL_BODY_BYTES,
  type Endpoint,
} from './endpoint';

export const BACKUP_LIMITS = {
  keptBackups: 5,
  /** Small enough for a slow connection to send within the timeout. A multiple of 4, so base64 splits cleanly. */
  partCharacters: 240_000,
  backupParts: 400,
  fileParts: 60,
  mediaKeysPerPart: 2000,
  /** The quota of an account's photos and clips. */
  mediaBytes: 500_000_000,
} as const;

function partIndexSchema(parts: number) {
  return z.int().min(0).lt(parts);
}

/** A random id that the phone gives a backup before it sends it. */
const revisionSchema = z.uuid();
const mediaKeySchema = z.uuid();
const fileDataSchema = z.base64().min(1).max(BACKUP_LIMITS.partCharacters);

const backupSummarySchema = z.object({
  revision: revisionSchema,
  createdAt: instantSchema,
  formatVersion: z.int().min(1),
  shiftCount: z.int().min(0),
  parts: z.int().min(1).max(BACKUP_LIMITS.backupParts),
});

export type BackupSummary = z.infer<typeof backupSummarySchema>;

const pushPartSchema = z.strictObject({
  step: z.literal('part'),
  revision: revisionSchema,
  index: partIndexSchema(BACKUP_LIMITS.backupParts),
  /** The server stores it without reading it. */
  data: z.string().min(1).max(BACKUP_LIMITS.partCharacters),
  /** The files that this part refers to, which last as long as the backup. */
  mediaKeys: z.array(mediaKeySchema).max(BACKUP_LIMITS.mediaKeysPerPart),
});

const pushCommitSchema = z.strictObject({
  ...backupSummarySchema.omit({ createdAt: true }).shape,
  step: z.literal('commit'),
  /** Must be the current backup, or null when there is none. Otherwise `backupConflict`. */
  baseRevision: revisionSchema.nullable(),
});

export const backupEndpoints = {
  /** Newest first. The first is the current one. */
  backupList: {
    access: 'premium',
    maxBytes: SMALL_BODY_BYTES,
    request: nothing,
    reply: z.object({ backups: z.array(backupSummarySchema) }),
  },
  /** Each part, then a commit, which makes a complete backup current. Any request can be repeated. */
  backupPush: {
    access: 'premium',
    maxBytes: LARGE_BODY_BYTES,
    request: z.discriminatedUnion('step', [pushPartSchema, pushCommitSchema]),
    reply: nothing,
  },
  backupPull: {
    access: 'premium',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({
      revision: revisionSchema,
      index: partIndexSchema(BACKUP_LIMITS.backupParts),
    }),
    reply: z.object({ data: z.string() }),
  },
  mediaPut: {
    access: 'premium',
    maxBytes: LARGE_BODY_BYTES,
    request: z.strictObject({
      key: mediaKeySchema,
      index: partIndexSchema(BACKUP_LIMITS.fileParts),
      parts: z.int().min(1).max(BACKUP_LIMITS.fileParts),
      data: fileDataSchema,
    }),
    reply: nothing,
  },
  /** Like `mediaRemove`, it still works after premium has lapsed. */
  mediaGet: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({
      key: mediaKeySchema,
      index: partIndexSchema(BACKUP_LIMITS.fileParts),
    }),
    reply: z.object({ data: fileDataSchema, parts: z.int() }),
  },
  /** A file that a kept backup refers to goes when that backup does. */
  mediaRemove: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({ key: mediaKeySchema }),
    reply: nothing,
  },
} satisfies Record<string, Endpoint>;
