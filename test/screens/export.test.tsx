import { screen } from '@testing-library/react-native';
import { read, utils } from 'xlsx';
import { DAY } from '@shiftworth/pay';
import { aJob, aShift, daysOf } from '../builders';
import { fiveShifts } from '../fiveShifts';
import { fill, settle, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

async function openHistory(options = {}) {
  const phone = await launchWith({
    premium: true,
    shifts: fiveShifts,
    ...options,
  });
  await tap('History');
  return { phone, documents: phone.services.documents };
}

async function openExport(options = {}) {
  const opened = await openHistory(options);
  await tap('Export');
  return opened;
}

async function share(documents, kind: 'PDF' | 'Excel') {
  await tap(kind);
  await tap('Share');
  return documents.shared.at(-1);
}

function sheetOf({ content }, name = 'Shifts') {
  return read(content, { type: 'base64' }).Sheets[name];
}

/** A sheet's rows as Excel shows them, from its column headings on. */
function rowsOf(file, name?: string) {
  const csv = utils.sheet_to_csv(sheetOf(file, name), { strip: true });
  return csv
    .slice(csv.search(/^(Date|Item|Job,Item),/m))
    .trim()
    .split('\n');
}

const paywall = () =>
  screen.findByRole('heading', { name: 'Shiftworth Premium' });

test('check 7: a free user who taps Stats, then Export, gets the paywall and no file', async () => {
  const phone = await launchWith({ shifts: fiveShifts });
  await tap('Stats');
  await tap('Export');

  expect(await paywall()).toBeOnTheScreen();
  expect(phone.services.documents.files.size).toBe(0);
});

test('check 8: the month as PDF and as Excel lists five rows with History’s totals', async () => {
  const { documents } = await openHistory();
  expectLabel('Total pay, £750.00');
  expectLabel('Worked, 35 h 30 min');
  await tap('Export');

  const pdf = await share(documents, 'PDF');
  expect(pdf.name).toBe('Timesheet_Warehouse_2026-03-01_2026-03-31.pdf');
  expect(pdf.content.match(/Mar 2026<\/td>/g)).toHaveLength(5);
  expect(pdf.content).toMatch(/35\sh\s30\smin.*£750\.00/);

  const workbook = await share(documents, 'Excel');
  expect(rowsOf(workbook)).toEqual([
    'Date,Start,End,Type,Breaks,Hours,Overtime,Night,Rate,Pay,Note',
    '3/2/26,09:00,17:00,Normal,0.50,7.50,0.00,0.00,20.00,150.00',
    '3/3/26,08:00,18:00,Normal,0.00,10.00,2.00,0.00,20.00,220.00,Stocktake',
    '3/4/26,20:00,02:00,Night,0.00,6.00,0.00,4.00,20.00,140.00',
    '3/9/26,09:00,17:00,Normal,0.00,8.00,0.00,0.00,20.00,160.00',
    '3/10/26,09:00,13:00,Normal,0.00,4.00,0.00,0.00,20.00,80.00',
    'Total,,,,0.50,35.50,2.00,4.00,,750.00',
  ]);
  expect(rowsOf(workbook, 'Pay breakdown')).toEqual([
    'Item,Hours,Rate,Pay',
    'Regular,33.50,20.00,670.00',
    'Overtime ×1.5,2.00,30.00,60.00',
    'Night ×1.25,4.00,5.00,20.00',
    'Total,,,750.00',
  ]);
  expect(sheetOf(workbook)).toMatchObject({
    A7: { t: 'n', v: 46083 },
    B7: { t: 'n', v: 46083.375 },
    F7: { t: 'n', v: 7.5 },
    J12: { t: 'n', v: 750 },
  });
});

test('rounded rows that miss the total are followed by the difference', async () => {
  const { documents } = await openExport({
    jobs: [aJob({ rate: 27.5 })],
    shifts: daysOf([0.25, 0.25]),
  });

  expect(rowsOf(await share(documents, 'Excel')).slice(-2)).toEqual([
    'Rounding difference,,,,,,,,,-0.01',
    'Total,,,,0.00,0.50,0.00,0.00,,13.75',
  ]);
});

test('a shift that is all overtime shows its base rate', async () => {
  const { documents } = await openExport({
    shifts: daysOf([8, 8, 8, 8, 8, 8]),
  });

  expect(rowsOf(await share(documents, 'Excel'))[6]).toMatch(/,20.00,240.00$/);
});

test('notes stay text in both files', async () => {
  const notes = ['<script>', '=1+1', '+44 7700', '_x0041_'];
  const { documents } = await openExport({
    shifts: notes.map((note, day) => ({ ...fiveShifts[day], note })),
  });

  expect((await share(documents, 'PDF')).content).not.toContain('<script>');
  const { K7, K8, K9, K10 } = sheetOf(await share(documents, 'Excel'));
  expect([K7, K8, K9, K10].map(({ t, v, f }) => [t, v, f])).toEqual(
    notes.map(note => ['s', note, undefined]),
  );
});

test('choosing a job with a slash in its name makes a valid file name', async () => {
  const { documents } = await openExport({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Café / Bar: 50%' })],
    shifts: [...fiveShifts, aShift({ jobId: 'bar', date: '2026-03-12' })],
  });
  await tap('Café / Bar: 50%');

  expect((await share(documents, 'Excel')).name).toBe(
    'Timesheet_Café_Bar_50_2026-03-01_2026-03-31.xlsx',
  );
});

test('all time runs from the first shift to the last', async () => {
  const { documents } = await openExport();
  await tap('All time');

  expect((await share(documents, 'PDF')).content).toContain(
    '2 Mar – 10 Mar 2026',
  );
});

test('a filter from History is named in the file and can be cleared', async () => {
  const { documents } = await openHistory();
  await tap('Search notes');
  await fill('Words in the note', 'stock');
  await tap('Export');
  expectLabel('Total pay, £220.00');
  expect((await share(documents, 'PDF')).content).toContain('Note has “stock”');

  await tap('Remove filter: Note has “stock”');
  expectLabel('Total pay, £750.00');
});

test('an empty range says so and writes no file', async () => {
  const { documents } = await openExport();
  await tap('Last month');

  expectText('No shifts to export');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  expect(documents.files.size).toBe(0);
});

test('the preview shows the PDF and shares it', async () => {
  const { documents } = await openExport();
  await tap('Preview');
  expect(await screen.findByText(/^Timesheet_.*\.pdf$/)).toBeOnTheScreen();

  await tap('Share');
  expect(documents.shared).toHaveLength(1);
});

test('slow work shows progress', async () => {
  const { documents } = await openExport();
  const { savePdf } = documents;
  documents.savePdf = (...file) =>
    new Promise(resolve => setTimeout(() => resolve(savePdf(...file)), 2000));
  await tap('Share');
  expect(
    screen.getByRole('progressbar', { name: 'Saving the file…' }),
  ).toBeOnTheScreen();

  await settle(2000);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([
  ['diskFull', /Free some space/],
  ['shareFails', /could not be shared/],
])('%s is explained, and a second try works', async (fault, message) => {
  const { documents } = await openExport();
  documents.faults[fault] = true;
  await tap('Share');
  expectText(message);

  documents.faults[fault] = false;
  await tap('Share');
  expect(documents.shared).toHaveLength(1);
});

test('a cancelled share is no error and keeps the choices', async () => {
  const { documents } = await openExport();
  documents.faults.shareCancelled = true;
  await tap('Last week');
  await tap('Share');

  expect(screen.queryByRole('alert')).toBeNull();
  expectLabel('Total pay, £240.00');
});

test('premium that runs out on the screen leads to the paywall', async () => {
  const { phone, documents } = await openExport();
  await phone.wait(40 * DAY);
  await settle(60_000);
  await tap('Share');

  expect(await paywall()).toBeOnTheScreen();
  expect(documents.files.size).toBe(0);
});

test('a shift that is all overtime on an average base shows its own rate', async () => {
  const { documents } = await openExport({
    jobs: [aJob({ rules: { overtimeBase: 'average' } })],
    shifts: daysOf([8, 8, 8, 8, 8, 8], { from: '22:00' }),
  });

  expect(rowsOf(await share(documents, 'Excel'))[6]).toMatch(/,20.00,300.00$/);
});

test('leave on a salary names the salary as its rate', async () => {
  const { documents } = await openExport({
    jobs: [aJob({ rules: { rateType: 'fixed', fixedAmount: 900 } })],
    shifts: [aShift({ type: 'leave' })],
  });

  expect(rowsOf(await share(documents, 'Excel'))[1]).toMatch(/,Salary,900.00$/);
});

test('the pay breakdown keeps two jobs apart', async () => {
  const { documents } = await openExport({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Bar' })],
    shifts: [aShift(), aShift({ jobId: 'bar', from: '18:00', to: '20:00' })],
  });

  expect(
    rowsOf(await share(documents, 'Excel'), 'Pay breakdown').slice(1, 3),
  ).toEqual([
    'Warehouse,Regular,8.00,20.00,160.00',
    'Bar,Regular,2.00,20.00,40.00',
  ]);
});
