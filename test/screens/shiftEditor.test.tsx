import { screen } from '@testing-library/react-native';
import { aJob, aShift } from '../builders';
import { choose, chosenIn, fill, pick, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

const TODAY = '2026-03-16';
const SAVED = /^Saved the shift on/;

async function addShift(start: string, end: string, options = {}) {
  const phone = await launchWith(options);
  await tap('Add past shift');
  await pick('Date', TODAY);
  await pick('Start', start);
  await pick('End', end);
  return phone;
}

const expectField = (name, text) =>
  expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({
    text,
  });

async function expectSaved(todaysPay: string) {
  await tap('Save');
  expectText(SAVED);
  expect(screen.getAllByText(todaysPay)[0]).toBeOnTheScreen();
}

async function reopen(times: RegExp) {
  await tap('History');
  await tap(times);
}

async function expectRefusal(reason: string) {
  await tap('Save');
  expectText(reason);
  expectText(`Not saved. ${reason}.`);
}

test('check 2: a 30 min break is deducted', async () => {
  await addShift('09:00', '17:00');
  await tap('Add break');
  expectLabel('Worked, 7 h 30 min');
  expectLabel('Total, £150.00');
  await expectSaved('£150.00');
  await tap('History');
  expectLabel('Worked, 7 h 30 min');
});

test('check 3: ten hours hold two of overtime', async () => {
  await addShift('08:00', '18:00');
  expectLabel('Overtime, 2 h');
  expectLabel('Regular, 8 h at £20.00, £160.00');
  expectLabel('Overtime ×1.5, 2 h at £30.00, £60.00');
  await expectSaved('£220.00');
  await tap('History');
  expectLabel('Overtime, 2 h');
});

test('check 4: 20:00 to 02:00 holds four hours of night time', async () => {
  await addShift('20:00', '02:00');
  expectText('Ends the next day Tue 17 Mar');
  expectLabel('Night time, 4 h');
  await expectSaved('£140.00');
  await reopen(/20:00 – 02:00/);
  expectLabel('Night time, 4 h');
});

test('check 5: an overlapping shift is blocked', async () => {
  const phone = await addShift('16:00', '18:00', {
    shifts: [aShift({ date: TODAY })],
  });
  const stored = new Map(phone.services.storage.values);
  await expectRefusal('Overlaps a shift on Mon, 16 Mar 2026');
  expect(phone.services.storage.values).toEqual(stored);
});

test('two taps repeat the last shift, less its note, on the latest free day', async () => {
  const last = aShift({
    date: TODAY,
    from: '01:00',
    to: '08:00',
    breaks: [['04:00', '04:20']],
    type: 'night',
    note: 'Stocktake',
  });
  await launchWith({ shifts: [aShift(), last] });
  await tap('Add past shift');
  expectLabel('Shift 01:00 – 08:00, break 04:00 – 04:20');
  expect(await chosenIn('Shift type')).toBe('Night');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  await tap('Save');
  expectText('Saved the shift on Sun 15 Mar');
});

test('a shift can last 36 hours and no longer', async () => {
  await addShift('20:00', '08:01');
  await tap('Over 24 hours');
  await expectRefusal('A shift can last up to 36 hours');
  await pick('End', '08:00');
  expectText('Ends 2 days later Wed 18 Mar');
  await tap('Save');
  expectText(SAVED);
});

test.each([
  ['08:00', '08:30', 'A break must fall inside the shift'],
  ['16:45', '17:15', 'A break must fall inside the shift'],
  ['15:00', '14:00', 'A break must end after it starts'],
  ['13:00', '13:30', 'Breaks must not overlap'],
])('a second break from %s to %s is refused', async (start, end, reason) => {
  await addShift('09:00', '17:00');
  await tap('Add break');
  await tap('Add break');
  await pick('Break 2 start', start);
  await pick('Break 2 end', end);
  await expectRefusal(reason);
});

test('added breaks keep clear of each other, and can be removed', async () => {
  await addShift('09:00', '17:00');
  await tap('Add break');
  await tap('Add break');
  expectLabel('Shift 09:00 – 17:00, break 10:35 – 11:05, break 12:45 – 13:15');
  await tap('Remove break 1');
  expectLabel('Shift 09:00 – 17:00, break 10:35 – 11:05');
});

test('a note holds 2,000 emoji and no more', async () => {
  await addShift('09:00', '17:00');
  await fill('Note', '🌙'.repeat(2001));
  await expectRefusal('Shorten the note to 2,000 characters or fewer');
  await fill('Note', '🌙'.repeat(2000));
  await expectSaved('£160.00');
});

test.each([
  ['2025-03-29', 'Worked, 7 h'],
  ['2025-10-25', 'Worked, 9 h'],
])(
  '23:00 to 07:00 over the clock change of %s is "%s"',
  async (date, worked) => {
    await addShift('23:00', '07:00');
    await pick('Date', date);
    expectLabel(worked);
  },
);

test('another job brings its own rates', async () => {
  const rates = [
    { id: 'base', label: '', amounts: [{ from: null, amount: 10 }] },
    { id: 'lead', label: 'Lead', amounts: [{ from: null, amount: 15 }] },
  ];
  const cafe = aJob({ id: 'cafe', name: 'Café', defaultRateId: 'base', rates });
  await addShift('09:00', '17:00', { premium: true, jobs: [aJob(), cafe] });
  expect(screen.queryByText('Rate')).toBeNull();
  await choose('Job', 'Café');
  expect(await chosenIn('Rate')).toBe('Base rate');
  await choose('Rate', 'Lead');
  expectLabel('Total, £120.00');
});

test('an archived job is neither offered nor repeated', async () => {
  const jobs = [aJob(), aJob({ id: 'old', rate: 5, archived: true })];
  await addShift('09:00', '17:00', {
    jobs,
    shifts: [aShift({ jobId: 'old' })],
  });
  expect(screen.queryByText('Job')).toBeNull();
  expectLabel('Total, £160.00');
});

test('a failed write keeps the input', async () => {
  const { services } = await addShift('10:00', '12:00');
  services.storage.failWrites = true;
  await tap('Save');
  expectText(/could not be saved/);
  services.storage.failWrites = false;
  await expectSaved('£40.00');
});

test('leaving with changes asks first', async () => {
  await addShift('10:00', '12:00');
  await tap('Back');
  await tap('Keep editing');
  expectField('Start', '10:00');
  await tap('Back');
  await tap('Discard');
  expectLabel('Clock in');
});

test('leaving without changes does not ask', async () => {
  await launchWith();
  await tap('Add past shift');
  await tap('Back');
  expectLabel('Clock in');
});

test('a shift of a few seconds is not repeated as 24 hours', async () => {
  await launchWith({ shifts: [aShift({ end: aShift().start + 5000 })] });
  await tap('Add past shift');
  expectLabel('Shift 09:00 – 17:00');
});

test.each([
  ['16:59', 'Sun, 15 Mar 2026'],
  ['17:00', 'Mon, 16 Mar 2026'],
])('at %s, a past shift until 17:00 is proposed for %s', async (time, day) => {
  await launchWith({ now: `${TODAY}T${time}:00Z` });
  await tap('Add past shift');
  expectField('Date', day);
});

test('an overlapping shift shows no pay', async () => {
  await addShift('16:00', '18:00', { shifts: [aShift({ date: TODAY })] });
  expectLabel('Total, –');
});

test('a rounding line makes the pay lines add up to the total', async () => {
  await addShift('21:45', '23:00', { jobs: [aJob({ rate: 13.5 })] });
  expectLabel('Regular, 1 h 15 min at £13.50, £16.88');
  expectLabel('Night ×1.25, 1 h at £3.375, £3.38');
  expectLabel('Rounding, -£0.01');
  expectLabel('Total, £20.25');
});

test('a salaried shift says why it shows the whole salary', async () => {
  const rules = { rateType: 'fixed', fixedAmount: 2600, fixedPeriod: 'month' };
  await addShift('09:00', '17:00', { jobs: [aJob({ rules })] });
  expectLabel('Total, £2,600.00');
  expectText(/^A salary is shared between the shifts/);
});

test('a repeated break moves into the shift’s new times', async () => {
  const night = aShift({
    from: '22:00',
    to: '06:00',
    breaks: [['02:00', '02:30']],
  });
  await addShift('12:00', '20:00', { shifts: [night] });
  expectLabel('Shift 12:00 – 20:00, break 15:45 – 16:15');
  expectField('Break 1 start', '15:45');
});

test('a break that the user set stays put when the times change', async () => {
  await launchWith({ shifts: [aShift({ breaks: [['10:00', '10:30']] })] });
  await tap('Add past shift');
  await pick('Break 1 end', '10:15');
  await pick('Start', '12:00');
  await expectRefusal('A break must fall inside the shift');
});
