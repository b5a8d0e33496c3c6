import { screen } from '@testing-library/react-native';
import { TimesheetError } from '@shiftworth/import';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { planShifts } from '../../mobile/src/store/planned/plannedActions';
import { readAllPlanned } from '../../mobile/src/store/planned/plannedDays';
import { saveShift } from '../../mobile/src/store/shiftActions';
import {
  readAllShifts,
  replaceAllShifts,
} from '../../mobile/src/store/shiftDays';
import { jobsSlot } from '../../mobile/src/store/slots';
import { aJob, aShift } from '../builders';
import { choose, createPhone, fill, settle, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { phoneWith } from './journeys';

const CAFE =
  'Job,Date,Start,End,Rate\nCafé,2026-03-09,09:00,17:00,15\nCafé,2026-03-10,09:00,13:30,15';
const BARE = 'Date,Start,End\n2026-03-09,09:00,17:00\n2026-03-10,09:00,13:30';

const storeOf = ({ services }) =>
  openRecordStore(services.storage, services.clock);

async function stored(phone) {
  const store = await storeOf(phone);
  return {
    jobs: (await store.read(jobsSlot)).map(({ name }) => name),
    shifts: (await readAllShifts(store)).length,
  };
}

async function goToImport() {
  await tap('Settings');
  await tap('Import shifts');
}

async function chooseFile(phone, text) {
  phone.services.filePicker.next =
    typeof text === 'string' ? { name: 'hours.csv', text } : text;
  await tap('Choose a file');
  await settle();
}

async function openWith(text, options?) {
  const phone = await phoneWith(options);
  await phone.launch();
  await goToImport();
  await chooseFile(phone, text);
  return phone;
}

test('the preview shows dates, hours and skipped rows, and stores nothing', async () => {
  const phone = await openWith(`${CAFE}\nCafé,2026-03-11,09:00,,15`);
  expectText('9 Mar – 10 Mar 2026');
  expectLabel('Hours, 12 h 30 min');
  expectText('£15.00 an hour, from the file');
  expectText('Line 4');
  expectText('The start or the end is missing');
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 0 });
});

test('importing twice adds nothing, even when the shifts went to another job', async () => {
  const phone = await openWith(CAFE);
  await choose('Add to', 'Warehouse');
  await tap('Import 2 shifts');
  await chooseFile(phone, CAFE);
  expectText('Nothing new to add');
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 2 });
});

test('a file that names no job goes to the active one', async () => {
  const phone = await openWith(BARE);
  await tap('Import 2 shifts');
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 2 });
});

test('from onboarding, a job needs a name and a rate before Today opens', async () => {
  const phone = createPhone();
  await phone.launch();
  await tap('Import a file');
  await chooseFile(phone, BARE);
  await tap('Import 2 shifts');
  expectText('Enter a name');
  expectText('Enter a number');
  await tap('Currency');
  await fill('Search by name, code or country', 'japan');
  await tap('Yen');
  await fill('Job name', 'Bakery');
  await fill('Pay per hour', '1200');
  await tap('Import 2 shifts');
  expectText('Not clocked in · JP¥1,200 an hour');
});

test('the order of day and month is asked, and can be answered again', async () => {
  await openWith('Date,Start,End\n02/03/2025,09:00,17:00');
  await tap(/^Day first/);
  expectText('2 Mar 2025');
  await tap('Back');
  await tap(/^Month first/);
  expectText('3 Feb 2025');
});

test('a missing year is asked for', async () => {
  await openWith('Date,Start,End\n20 Feb,09:00,17:00');
  await choose('Year', '2024');
  await tap('Continue');
  expectText('20 Feb 2024');
});

test('a column can be matched from the preview', async () => {
  await openWith('Date,Start,End,Xyz\n2026-03-09,09:00,17:00,0:30');
  await tap('Match columns');
  await choose('Xyz', 'Breaks');
  await tap('Continue');
  expectLabel('Hours, 7 h 30 min');
});

test.each([
  [new TimesheetError('tooLarge'), /over 20 MB/],
  [new Error('No access'), /could not be opened/],
  ['%PDF-1.7\u0000\u0001', /not a CSV/],
])('a file that will not do is refused (%#)', async (file, message) => {
  await openWith(file);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('cancelling the picker is no error', async () => {
  await openWith(null);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed write stores nothing', async () => {
  const phone = await openWith(CAFE);
  phone.services.storage.failWrites = true;
  await tap('Import 2 shifts');
  expectText(/could not be saved/);
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 0 });
});

test('an overlap that arose after the preview refuses the whole import', async () => {
  const phone = await openWith(BARE);
  await saveShift(
    await storeOf(phone),
    aShift({ date: '2026-03-10', from: '12:00' }),
  );
  await tap('Import 2 shifts');
  expectText(/Overlaps a shift on/);
  expect((await stored(phone)).shifts).toBe(1);
});

test('an imported shift takes the place of its plan', async () => {
  const phone = await openWith(BARE);
  await planShifts(await storeOf(phone), [
    aShift({ date: '2026-03-10' }),
    aShift({ date: '2026-03-11' }),
  ]);
  await tap('Import 2 shifts');
  expect(await readAllPlanned(await storeOf(phone))).toHaveLength(1);
});

test('after a relaunch, undo removes only what the import made', async () => {
  const phone = await openWith(CAFE, {
    shifts: [aShift({ date: '2026-03-09', from: '10:00' })],
  });
  await tap('Import 2 shifts');
  await phone.relaunch();
  await goToImport();
  await tap('Undo this import');
  expectText('Remove 2 imported shifts?');
  await tap('Remove');
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 1 });
});

test('undo keeps an imported job that has a planned shift', async () => {
  const phone = await openWith(CAFE);
  await tap('Import 2 shifts');
  const store = await storeOf(phone);
  const [, cafe] = await store.read(jobsSlot);
  await planShifts(store, [
    aShift({ date: '2026-03-20', jobId: cafe.id, rateId: cafe.defaultRateId }),
  ]);
  await tap('Undo this import');
  await tap('Remove');
  expect(await stored(phone)).toEqual({
    jobs: ['Warehouse', 'Café'],
    shifts: 0,
  });
});

test('undo leaves alone the records that replaced the import', async () => {
  const phone = await openWith(BARE);
  await tap('Import 2 shifts');
  const store = await storeOf(phone);
  await store.change(async draft => {
    draft.write(jobsSlot, [aJob()]);
    await replaceAllShifts(draft, [aShift({ date: '2026-03-09' })]);
  });
  await tap('Undo this import');
  expectText(/Nothing from that import/);
  expect(await stored(phone)).toEqual({ jobs: ['Warehouse'], shifts: 1 });
});

test('History is one tap from a finished import', async () => {
  await openWith(BARE);
  await tap('Import 2 shifts');
  await tap('Open History');
  expectLabel('Total pay, £250.00');
});
