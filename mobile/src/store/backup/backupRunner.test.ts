import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { ApiError } from '@shiftworth/api';
import { sampleShifts } from '../../../../dev/sampleShifts';
import { createFolderMediaStore } from '../../../../dev/standIns/folderMediaStore';
import { aJob } from '../../../../test/builders';
import { anAccount, launchWith } from '../../../../test/faults/barePhone';
import { changeSettings } from '../settingsActions';
import { agreeToAccount } from './consentActions';
import { downloadCloudOnlyFiles } from './leaveCloud';

const zone = 'Europe/London';
const job = aJob();

async function aPhone(account, count = 1) {
  const shifts = sampleShifts({ job, count, lastDate: '2026-03-10', zone });
  const phone = await launchWith({ shifts }, { account });
  return {
    ...phone,
    edit: () => changeSettings(phone.store, { currency: 'EUR' }),
    photo: async () => (await phone.records()).diaryEntries[0].attachments[0],
  };
}

async function backedUp(count = 3) {
  const account = anAccount();
  const phone = await aPhone(account, count);
  await phone.backUp();
  return { account, phone };
}

describe('backing up', () => {
  test('26,000 shifts come back whole, in small requests and without filling memory', async () => {
    const account = anAccount();
    const sizes = [];
    account.intercept = (request, answer) => {
      sizes.push(Buffer.byteLength(JSON.stringify(request)));
      return answer();
    };
    const [old, fresh] = [await aPhone(account, 26_000), await aPhone(account)];
    await old.backUp();
    await fresh.restore();
    const differing = [...old.storage.values].filter(
      ([key, value]) =>
        key.startsWith('shift') && fresh.storage.values.get(key) !== value,
    );
    expect(account.backups()[0].shiftCount).toBe(26_000);
    expect(differing).toEqual([]);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(old.store.memory.getState().has('shifts/2026-03-10')).toBe(false);
    expect(fresh.store.memory.getState().has('shifts/2026-03-10')).toBe(false);
  });

  test('a cut-off upload leaves the previous backup current', async () => {
    const { account, phone } = await backedUp(1000);
    const before = account.backups();
    await phone.edit();
    account.intercept = ({ index }, answer) =>
      index === 1 ? Promise.reject(new ApiError('unreachable')) : answer();
    expect((await phone.backUp()).error.code).toBe('unreachable');
    expect(account.backups()).toEqual(before);
  });

  test('a commit whose reply was lost is no conflict', async () => {
    const { account, phone } = await backedUp();
    await phone.edit();
    account.intercept = ({ step }, answer) => {
      const reply = answer();
      return step === 'commit'
        ? Promise.reject(new ApiError('unreachable'))
        : reply;
    };
    await phone.backUp();
    account.intercept = (_, answer) => answer();
    expect(await phone.backUp()).toEqual({});
  });

  test('a running backup is not doubled', async () => {
    const account = anAccount();
    const phone = await aPhone(account);
    const intercept = jest.spyOn(account, 'intercept');
    await Promise.all([phone.backUp(), phone.backUp()]);
    expect(intercept.mock.calls.flatMap(([{ step }]) => step ?? [])).toEqual([
      'part',
      'commit',
    ]);
  });

  test('unchanged records do not push older backups out', async () => {
    const { account, phone } = await backedUp();
    await phone.backUp();
    expect(account.backups()).toHaveLength(1);
  });

  test('a change made during an upload goes in the next backup', async () => {
    const account = anAccount();
    const phone = await aPhone(account);
    account.intercept = ({ step }, answer) =>
      step === 'part' ? phone.edit().then(answer) : answer();
    await phone.backUp();
    await phone.backUp();
    expect(account.backups()).toHaveLength(2);
  });

  test('another account gets nothing until the user agrees, and then the photo too', async () => {
    const { phone } = await backedUp();
    await phone.addPhoto();
    await phone.backUp();
    const other = anAccount('zoe');
    await phone.backUp(other);
    expect(other.backups()).toEqual([]);
    await agreeToAccount(phone.store, 'zoe');
    await phone.backUp(other);
    expect(
      atob(await other.mediaStore.get((await phone.photo()).remoteKey)),
    ).toBe('a rota');
  });
});

describe('restoring', () => {
  test.each([
    ['is cut short', /.{9}$/, '', 'corrupt'],
    ['breaks a schema', '"GBP"', '7', 'corrupt'],
    ['lacks a shift’s job', '"jobId":"job"', '"jobId":"gone"', 'corrupt'],
    ['has an unknown zone', zone, 'Mars/Olympus', 'corrupt'],
    ['has an unknown collection', '"shifts"', '"holidays"', 'newer'],
  ])('a backup that %s changes nothing', async (_, from, to, refusal) => {
    const { account, phone } = await backedUp();
    const before = new Map(phone.storage.values);
    account.intercept = (_request, answer) => ({
      data: answer().data.replace(from, to),
    });
    await expect(phone.restore()).rejects.toThrow(`backup.refusals.${refusal}`);
    expect(phone.storage.values).toEqual(before);
  });

  test('a newer format is refused', async () => {
    const { phone } = await backedUp();
    await expect(phone.restore({ formatVersion: 99 })).rejects.toThrow(
      'backup.refusals.newer',
    );
  });

  test('a change made during the download is not replaced', async () => {
    const { account, phone } = await backedUp();
    account.intercept = (_, answer) => phone.edit().then(answer);
    await expect(phone.restore()).rejects.toThrow('changedMeanwhile');
    expect((await phone.records()).settings[0].currency).toBe('EUR');
  });

  test('after an undo, the phone may not overwrite the backup', async () => {
    const fresh = await aPhone((await backedUp()).account);
    await fresh.restore();
    await fresh.undo();
    expect((await fresh.backUp()).conflict.shiftCount).toBe(3);
  });

  test('an undo brings back a photo that was deleted since', async () => {
    const { phone } = await backedUp();
    const editor = await phone.addPhoto();
    await phone.backUp();
    await phone.restore();
    await editor.deleteEntry();
    await phone.undo();
    expect(atob(await phone.files.read((await phone.photo()).localPath))).toBe(
      'a rota',
    );
  });
});

describe('files', () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(`${tmpdir()}/shiftworth-media-`);
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  async function phoneWithPhoto() {
    const mediaStore = createFolderMediaStore(folder);
    const phone = await aPhone({ ...anAccount(), mediaStore });
    return { phone, mediaStore, editor: await phone.addPhoto() };
  }

  test('a failed upload is marked and retried', async () => {
    const { phone, mediaStore } = await phoneWithPhoto();
    mediaStore.failing = true;
    await phone.backUp();
    expect((await phone.photo()).uploadState).toBe('failed');
    mediaStore.failing = false;
    await phone.backUp();
    expect((await phone.photo()).uploadState).toBe('uploaded');
    expect(readdirSync(folder)).toHaveLength(1);
  });

  test('an open editor does not forget an upload', async () => {
    const { phone, editor } = await phoneWithPhoto();
    await phone.backUp();
    editor.revise({ text: 'Next week' });
    await editor.save();
    expect((await phone.photo()).uploadState).toBe('uploaded');
  });

  test('a deleted photo is let go in the cloud', async () => {
    const { phone, editor } = await phoneWithPhoto();
    await phone.backUp();
    await editor.deleteEntry();
    await phone.backUp();
    expect(readdirSync(folder)).toEqual([]);
  });

  test('a large file is downloaded whole, and only when asked for', async () => {
    const { account, phone } = await backedUp();
    await phone.addPhoto('a large rota '.repeat(40_000));
    await phone.backUp();
    const fresh = await aPhone(account);
    await fresh.restore();
    expect(fresh.files.names.size).toBe(0);
    await downloadCloudOnlyFiles(fresh.store, fresh.files, account.mediaStore);
    expect(fresh.files.names).toEqual(phone.files.names);
  });
});
