import { ENDPOINTS } from '@shiftworth/api';
import { createMemoryBackups } from '../../dev/standIns/cloud/memoryBackups';
import { createMemoryMedia } from '../../dev/standIns/memoryMedia';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createCloudMediaStore } from '../../mobile/src/services/cloud/mediaStore';
import { createBackupRunner } from '../../mobile/src/store/backup/backupRunner';
import {
  emptySnapshot,
  readSnapshot,
  writeSnapshot,
} from '../../mobile/src/store/backup/snapshot';
import { keepAttachment } from '../../mobile/src/store/diary/attachmentActions';
import { createEntryEditor } from '../../mobile/src/store/diary/entryEditor';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { aJob, at } from '../builders';

// The store on stand-ins, without any screen.

export const NOW = at('2026-03-16 09:00');
export const SETTINGS = { currency: 'GBP', weekStartsOn: 1 };
export const DETAILS = { rateId: 'rate', type: 'normal', note: '' };

/** Replace `intercept` to lose or alter its requests. */
export function anAccount(userId = 'sam') {
  const handlers = createMemoryBackups(() => NOW);
  const api = async (name, request) =>
    account.intercept(request, () =>
      handlers[name](ENDPOINTS[name].request.parse(request)),
    );
  const account = {
    userId,
    api,
    mediaStore: createCloudMediaStore(api),
    intercept: (_request, answer) => answer(),
    backups: () => handlers.backupList({}).backups,
  };
  return account;
}

export async function launch({
  storage = createMemoryStorage(),
  files = createMemoryMedia().files,
  account = anAccount(),
  now = NOW,
} = {}) {
  const store = await openRecordStore(storage, {
    now: () => now,
    zone: () => 'Europe/London',
  });
  const runner = createBackupRunner(store, files);
  return {
    storage,
    files,
    account,
    store,
    undo: runner.undo,
    records: () => readSnapshot(store.disk),
    relaunch: () => launch({ storage, files, account, now }),
    async backUp(to = account) {
      await runner.backUp(to);
      return runner.activity.getState().outcome;
    },
    restore(fields = {}) {
      const shown = account.backups();
      return runner.restore(account, {
        backup: { ...shown[0], ...fields },
        shown,
      });
    },
    async addPhoto(content = 'a rota', id = 'entry') {
      const editor = createEntryEditor(store, files, {
        id,
        date: '2026-03-16',
        text: '',
        attachments: [],
        createdAt: now,
        updatedAt: now,
      });
      const details = { kind: 'photo', durationSec: null };
      await editor.attach(await keepAttachment(files, content, details));
      return editor;
    },
  };
}

/** A phone that is set up with `aJob()`, and holds these records. */
export async function launchWith(records = {}, options = {}) {
  const phone = await launch(options);
  await phone.store.changeOnDisk(draft =>
    writeSnapshot(draft, {
      ...emptySnapshot(),
      settings: [SETTINGS],
      jobs: [aJob()],
      ...records,
    }),
  );
  return phone;
}
