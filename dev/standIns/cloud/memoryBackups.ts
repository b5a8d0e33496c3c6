import { ApiError, BACKUP_LIMITS, type BackupSummary } from '@shiftworth/api';
import type { Instant } from '@shiftworth/records';
import type { Handlers } from './handlers';

type BackupHandlers = Handlers<'backupList' | 'backupPush' | 'backupPull'>;
type MediaHandlers = Handlers<'mediaPut' | 'mediaGet' | 'mediaRemove'>;

/** One account's backups and files. */
export function createMemoryBackups(
  now: () => Instant,
): BackupHandlers & MediaHandlers {
  let backups: BackupSummary[] = [];
  const sent = new Map<string, { data: string; mediaKeys: string[] }[]>();
  const partsOf = (revision: string) => sent.get(revision) ?? [];
  const isKept = (revision: string) =>
    backups.some(backup => backup.revision === revision);

  return {
    ...createMemoryFiles(key =>
      backups
        .flatMap(({ revision }) => partsOf(revision))
        .some(({ mediaKeys }) => mediaKeys.includes(key)),
    ),
    backupList: () => ({ backups }),
    backupPush(request) {
      const { revision } = request;
      const received = partsOf(revision);
      if (isKept(revision)) {
        return {};
      }
      if (request.step === 'part') {
        received[request.index] = request;
        sent.set(revision, received);
        return {};
      }
      const { baseRevision, parts, formatVersion, shiftCount } = request;
      if (baseRevision !== (backups[0]?.revision ?? null)) {
        throw new ApiError('backupConflict');
      }
      if (received.filter(Boolean).length !== parts) {
        throw new ApiError('incompleteBackup');
      }
      backups = [
        { revision, parts, formatVersion, shiftCount, createdAt: now() },
        ...backups,
      ].slice(0, BACKUP_LIMITS.keptBackups);
      return {};
    },
    backupPull: ({ revision, index }) => ({
      data: found(isKept(revision) ? partsOf(revision)[index] : undefined).data,
    }),
  };
}

function createMemoryFiles(
  isInABackup: (key: string) => boolean,
): MediaHandlers {
  const stored = new Map<string, { data: string; parts: number }>();
  const removed = new Set<string>();
  return {
    mediaPut({ key, index, data, parts }) {
      removed.delete(key);
      stored.set(`${key}/${index}`, { data, parts });
      return {};
    },
    mediaGet: ({ key, index }) =>
      found(
        removed.has(key) && !isInABackup(key)
          ? undefined
          : stored.get(`${key}/${index}`),
      ),
    mediaRemove({ key }) {
      removed.add(key);
      return {};
    },
  };
}

function found<T>(value: T | undefined): T {
  if (value === undefined) {
    throw new ApiError('notFound');
  }
  return value;
}
