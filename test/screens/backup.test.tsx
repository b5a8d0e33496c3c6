import { act, screen } from '@testing-library/react-native';
import { ApiError } from '@shiftworth/api';
import { HOUR, MINUTE } from '@shiftworth/pay';
import { sampleShifts } from '../../dev/sampleShifts';
import { aJob, daysOf } from '../builders';
import { createPhone, fill, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith, LOGIN, setOnline, signIn } from './journeys';

const subscriber = (shifts = daysOf([8, 8, 8])) =>
  launchWith({ premium: true, signedIn: true, shifts });

function shiftCountsInCloud({ server }) {
  const { userId } = server.users.get(LOGIN.email);
  const { backups } = server.accounts.get(userId).backupList({});
  return backups.map(({ shiftCount }) => shiftCount);
}

async function backUpNow() {
  await tap('Settings');
  await tap('Backup and restore');
  await tap('Back up now');
}

/** A phone with one shift, on the Backup screen, signed in to an account that holds these. */
async function secondPhone(shifts?) {
  const { server } = await subscriber(shifts);
  await backUpNow();
  await screen.unmountAsync();
  const phone = await launchWith({ server, shifts: daysOf([8]) });
  await backUpNow();
  await signIn();
  await phone.wait(MINUTE);
  return phone;
}

test('check 9: three shifts and a photo return after a reinstall', async () => {
  const old = await subscriber();
  await tap('Diary');
  await tap('New entry');
  await fill('What happened?', 'The new rota');
  await tap('Photos');
  await tap('Done');
  await backUpNow();
  expectText('Everything is backed up');
  await screen.unmountAsync();

  const phone = createPhone({ server: old.server });
  await phone.launch();
  await tap('Restore a backup');
  await tap('Sign in');
  await signIn();
  await tap('16 Mar 2026 at 09:00');
  await tap('Restore my records');
  await tap('History');
  expect(screen.getAllByRole('button', { name: /Mar, 08:00/ })).toHaveLength(3);
  await tap('Diary');
  expectText('The new rota');
  expect([...phone.services.media.files.names.values()].map(atob)).toEqual([
    'memory://library/0',
  ]);
});

test('check 10: offline, a shift is logged and Back up now shows "Needs internet"', async () => {
  const phone = await launchWith();
  await setOnline(phone, false);
  await tap('Clock in');
  await phone.wait(3 * HOUR);
  await tap('Start break');
  await phone.wait(30 * MINUTE);
  await tap('End break');
  await phone.wait(4.5 * HOUR);
  await tap('Clock out');
  await tap('Done');
  await tap('History');
  await tap(/16 Mar, 09:00/);
  await fill('Note', 'Covered for Sam');
  await tap('Save');
  expectText(/Covered for Sam/);
  expectLabel('Total pay, £150.00');
  await backUpNow();
  expectText('Needs internet');
});

test('a backup asked for offline is made when the connection returns', async () => {
  const phone = await subscriber();
  await phone.wait(MINUTE);
  await setOnline(phone, false);
  await tap('Clock in');
  await backUpNow();
  await setOnline(phone, true);
  await phone.wait(MINUTE);
  expect(shiftCountsInCloud(phone)).toEqual([3, 3]);
});

test('changes are backed up by themselves, at most every six hours', async () => {
  const phone = await subscriber();
  await phone.wait(MINUTE);
  await tap('Clock in');
  await phone.wait(5 * HOUR);
  await tap('Clock out');
  await phone.relaunch();
  await phone.wait(59 * MINUTE);
  expect(shiftCountsInCloud(phone)).toEqual([3]);
  await phone.background();
  await phone.wait(MINUTE);
  await phone.foreground();
  await phone.wait(MINUTE);
  expect(shiftCountsInCloud(phone)).toEqual([4, 3]);
});

test('a failed automatic backup shows in Settings', async () => {
  const phone = await subscriber();
  jest
    .spyOn(phone.server, 'handle')
    .mockRejectedValue(new ApiError('serverFault'));
  await phone.wait(MINUTE);
  await tap('Settings');
  expectText('The last backup failed');
});

test('a new phone with one shift cannot overwrite a backup of a thousand', async () => {
  const phone = await secondPhone(
    sampleShifts({
      job: aJob(),
      count: 1000,
      lastDate: '2026-03-01',
      zone: 'Europe/London',
    }),
  );
  expectText('In the cloud: 1,000 shifts');
  expectText('On this phone: 1 shift');
  expect(shiftCountsInCloud(phone)).toEqual([1000]);
});

test('choosing this phone keeps the other backup among the last five', async () => {
  const phone = await secondPhone();
  await tap('Keep this phone’s records');
  await tap('Replace backup');
  expect(shiftCountsInCloud(phone)).toEqual([1, 3]);
});

test('a restore over a running shift says so, and is undone offline after a relaunch', async () => {
  const phone = await subscriber();
  await phone.wait(MINUTE);
  await tap('Clock in');
  await tap('Settings');
  await tap('Backup and restore');
  await tap('Restore');
  await tap('16 Mar 2026 at 09:01');
  expectText(/The shift you are clocked in to is replaced too/);
  await tap('Replace my records');
  await setOnline(phone, false);
  await phone.relaunch();
  expectLabel('Clock in');
  await backUpNow();
  await tap('Restore');
  await tap('Undo last restore');
  await tap('Replace my records');
  await phone.relaunch();
  expectLabel('Clock out');
});

test('a restore that fails after its screen is left says why', async () => {
  const phone = await subscriber();
  await backUpNow();
  await tap('Restore');
  await tap('16 Mar 2026 at 09:00');
  let fail;
  jest
    .spyOn(phone.server, 'handle')
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await tap('Replace my records');
  await tap('Back');
  await act(async () => fail(new ApiError('serverFault')));
  await phone.wait(MINUTE);
  expectText('The last restore had a problem');
  expectText('The server had a problem. Try again later.');
});

test('a restore that had to wait for a connection asks again', async () => {
  const phone = await secondPhone();
  await tap('Restore from the cloud');
  await tap('16 Mar 2026 at 09:00');
  await setOnline(phone, false);
  await tap('Replace my records');
  expectText('Needs internet');
  await setOnline(phone, true);
  expectText(/It replaces the 1 shift,/);
  await tap('Replace my records');
  expectText('Backup restored');
});

test('a note typed for a shift goes when a restore replaces that shift', async () => {
  const phone = await subscriber();
  await phone.wait(MINUTE);
  await tap('Clock in');
  await fill('Note', 'Stocktake');
  await tap('Settings');
  await tap('Backup and restore');
  await tap('Restore');
  await tap('16 Mar 2026 at 09:01');
  await tap('Replace my records');
  expect(
    screen.getByLabelText('Note', { includeHiddenElements: true }),
  ).toHaveDisplayValue('');
});
