import { BACKUP_LIMITS } from '@shiftworth/api';
import { downloadCloudOnlyFiles } from '../../mobile/src/store/backup/leaveCloud';
import { fileNamesOf } from '../../mobile/src/store/diary/attachmentsOf';
import { deleteShift } from '../../mobile/src/store/shiftActions';
import { daysOf } from '../builders';
import { launch, launchWith } from './barePhone';
import { expectSound } from './expectSound';
import { FAULTS, trapRequest, trapWrite } from './faults';

// Both are large enough to travel in two parts.
const SHIFTS = daysOf(Array(120).fill(8), {
  date: '2025-11-01',
  note: 'n'.repeat(2000),
});
const LARGE_PHOTO = 'p'.repeat(BACKUP_LIMITS.partCharacters);

const FIRST = { shifts: 120, photos: ['kept', 'deleted'] };
const SECOND = { shifts: 119, photos: ['kept', LARGE_PHOTO, 'small'] };
/** A file that fails does not hold the records up. */
const SECOND_WITHOUT_FILES = [
  { shifts: 119, photos: ['kept', null, null] },
  { shifts: 119, photos: ['kept', LARGE_PHOTO, null] },
];

/** The cloud holds `FIRST`, and the phone has gone on to `SECOND`. */
async function aPhoneDueABackup() {
  const phone = await launchWith({ shifts: SHIFTS });
  await phone.addPhoto('kept', 'first');
  const editor = await phone.addPhoto('deleted', 'second');
  await phone.backUp();
  await editor.deleteEntry();
  await deleteShift(phone.store, SHIFTS[0]);
  await phone.addPhoto(LARGE_PHOTO, 'third');
  await phone.addPhoto('small', 'fourth');
  return phone;
}

async function contentOf(phone) {
  const { shifts, diaryEntries } = await phone.records();
  const { names } = phone.files;
  return {
    shifts: shifts.length,
    photos: fileNamesOf(diaryEntries).map(name =>
      names.has(name) ? atob(names.get(name)) : null,
    ),
  };
}

async function restoreWithFiles(phone) {
  await phone.restore();
  await downloadCloudOnlyFiles(
    phone.store,
    phone.files,
    phone.account.mediaStore,
  );
  return contentOf(phone);
}

async function contentOfCloud({ account }) {
  return restoreWithFiles(await launch({ account }));
}

describe.each([
  {
    call: 'request',
    count: 8,
    trapOn: (phone, ...how) => trapRequest(phone.account, ...how),
  },
  {
    call: 'write',
    count: 6,
    trapOn: (phone, ...how) => trapWrite(phone.storage, ...how),
  },
])('a backup', ({ call, count, trapOn }) => {
  test.each(FAULTS)(
    `loses nothing when any one ${call} $name, and the next one completes it`,
    async fault => {
      for (let position = 0; position < count; position++) {
        const phone = await aPhoneDueABackup();
        const trap = trapOn(phone, fault, position);
        const outcome = await trap.outcomeOf(phone.backUp());
        expect(trap.wasSprung()).toBe(true);

        const isConfirmed =
          outcome !== 'killed' && !outcome.error && !outcome.fileError;
        const allowed = isConfirmed
          ? [SECOND]
          : [FIRST, SECOND, ...SECOND_WITHOUT_FILES];
        expect(allowed).toContainEqual(await contentOfCloud(phone));

        const relaunched = await phone.relaunch();
        expect(await contentOf(relaunched)).toEqual(SECOND);
        await expectSound(relaunched);
        expect(await relaunched.backUp()).toEqual({});
        expect(await contentOfCloud(phone)).toEqual(SECOND);
      }
    },
  );

  test(`makes no ${call} beyond those ${count}`, async () => {
    const phone = await aPhoneDueABackup();
    const trap = trapOn(phone, FAULTS[0], count);
    await phone.backUp();
    expect(trap.wasSprung()).toBe(false);
  });
});

test.each(FAULTS)(
  'when any one request of a restore $name, no record or file arrives in part',
  async fault => {
    const source = await aPhoneDueABackup();
    await source.backUp();
    const { account } = source;
    const untouched = { shifts: 2, photos: [] };
    const leftAfterEachRequest = [
      untouched,
      untouched,
      { shifts: 119, photos: [null, null, null] },
      SECOND_WITHOUT_FILES[0],
      ...SECOND_WITHOUT_FILES,
    ];
    for (const [position, left] of leftAfterEachRequest.entries()) {
      const phone = await launchWith({ shifts: daysOf([8, 8]) }, { account });
      const outcome = await trapRequest(account, fault, position).outcomeOf(
        restoreWithFiles(phone).catch(({ code }) => code),
      );
      expect(outcome).toBe(fault.kills ? 'killed' : 'unreachable');

      const relaunched = await phone.relaunch();
      expect(await contentOf(relaunched)).toEqual(left);
      await expectSound(relaunched);
      expect(await restoreWithFiles(relaunched)).toEqual(SECOND);
    }
  },
);
