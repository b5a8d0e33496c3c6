import { removeStrayFiles } from '../../mobile/src/store/diary/removeStrayFiles';
import { readAllPlanned } from '../../mobile/src/store/planned/plannedDays';
import { readAllShifts } from '../../mobile/src/store/shiftDays';
import { aShift, daysOf } from '../builders';
import { launchWith } from './barePhone';
import { expectSound } from './expectSound';

const DAY_KEY = 'shifts/2026-03-02';
let phone;

beforeEach(async () => {
  phone = await launchWith({
    shifts: daysOf([8, 8]),
    plannedShifts: [aShift({ date: '2026-03-20' })],
    openShift: [aShift({ date: '2026-03-16', from: '08:00', to: null })],
  });
  await phone.addPhoto();
  await phone.backUp();
});

describe('a restore over unreadable data', () => {
  test.each([
    DAY_KEY,
    'shiftIndex',
    'jobs',
    'planned/2026-03-20',
    'savedViews',
    'diary/months',
    'diary/ids/2026-03',
    'diary/entries/entry',
    'backup/files',
    'undo',
  ])('mends %s', async key => {
    const backedUp = await phone.records();
    const relaunched = await phone.relaunch();
    phone.storage.values.set(key, '[{"id":');
    await relaunched.restore();
    expect(await phone.records()).toEqual(backedUp);
    await expectSound(phone);
  });

  test('keeps the unreadable text', async () => {
    phone.storage.values.set(DAY_KEY, 'oops');
    await phone.restore();
    expect(JSON.parse(phone.storage.values.get('damaged/0'))).toEqual({
      key: DAY_KEY,
      text: 'oops',
    });
  });

  test('can be undone, back to what was readable', async () => {
    phone.storage.values.set(DAY_KEY, 'oops');
    await phone.restore();
    await phone.undo();
    expect((await phone.records()).shifts).toEqual(daysOf([0, 8]));
  });

  test('is refused while storage gives no text to keep', async () => {
    phone.storage.failReads = true;
    await expect(phone.restore()).rejects.toThrow('failures.unreadable');
  });
});

describe.each([
  ['zone', 'Europe/London', 'Mars/Olympus'],
  ['rate', '"rateId":"rate"', '"rateId":"gone"'],
  ['job', '"jobId":"job"', '"jobId":"gone"'],
])('an unknown %s', (_, from, to) => {
  function alter(key) {
    const { values } = phone.storage;
    values.set(key, values.get(key).replace(from, to));
  }

  test('in a finished shift is reported', async () => {
    alter(DAY_KEY);
    await expect(readAllShifts(phone.store)).rejects.toThrow(
      'failures.unreadable',
    );
  });

  test('in a planned shift is reported', async () => {
    alter('planned/2026-03-20');
    await expect(readAllPlanned(phone.store)).rejects.toThrow(
      'failures.unreadable',
    );
  });

  test('in the open shift is reported at launch', async () => {
    alter('openShift');
    await expect(phone.relaunch()).rejects.toThrow('failures.unreadable');
  });

  test('is mended by a restore', async () => {
    alter(DAY_KEY);
    await phone.restore();
    expect(await readAllShifts(phone.store)).toEqual(daysOf([8, 8]));
  });
});

describe('a file whose entry was never saved', () => {
  async function sweep() {
    const { store, files } = phone;
    await files.keep('never saved', 'stray.jpg');
    await removeStrayFiles(store, files, await files.list());
    return [...files.names.values()].map(content => atob(content));
  }

  test('is swept away', async () => {
    expect(await sweep()).toEqual(['a rota']);
  });

  test('stays when it might belong to a damaged entry', async () => {
    phone.storage.values.set('diary/entries/entry', 'oops');
    await phone.restore();
    expect(await sweep()).toEqual(['a rota', 'never saved']);
  });
});
