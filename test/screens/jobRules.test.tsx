import { screen } from '@testing-library/react-native';
import { HOUR } from '@shiftworth/pay';
import { aJob, daysOf } from '../builders';
import { choose, createPhone, fill, pick, tap } from '../support';
import { backToToday, editJob } from './jobSteps';
import { setUpJob } from './journeys';

const MONDAY_WORKED = { now: '2026-03-02T18:00:00Z', shifts: daysOf([8]) };

async function openRules(group, options?) {
  await editJob(options);
  await tap(group);
}

describe('overtime in onboarding, on a phone in Canada', () => {
  let phone;
  beforeEach(async () => {
    phone = createPhone({
      now: '2026-03-16T07:00:00Z',
      locale: { region: 'CA' },
    });
    await phone.launch();
    await tap('Overtime');
  });

  test('lists Canada first, and keeps the standard rules', () => {
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Alberta');
    expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
  });

  test('a preset prices the shift', async () => {
    await tap('British Columbia');
    await tap('Done');
    await setUpJob();
    await tap('Clock in');
    await phone.wait(13 * HOUR);
    expect(
      screen.getByLabelText('Earned this shift, £320.00'),
    ).toBeOnTheScreen();
  });

  test('a preset of another region can be chosen and edited', async () => {
    await tap('Show other regions');
    await tap('US hospital (8/80)');
    await fill('Days in a period', '21');
    await tap('Done');
    expect(
      screen.getByText(
        'After 8 h a day or 80 h in 21 days, ×1.5 · Average rate',
      ),
    ).toBeOnTheScreen();
  });

  test('40 h a week becomes 80 h a fortnight', async () => {
    await tap('Longer than a week');
    expect(
      screen.getByLabelText('Hours a period before overtime'),
    ).toHaveDisplayValue('80');
  });

  test.each([
    ['Hours a day before double time', '8', /must start after daily overtime/],
    ['Double time pays', '1.25', /at least as much as overtime/],
    ['Hours a week before overtime', '169', /no more hours than the week/],
  ])(
    '%s of %s is refused while the name is empty',
    async (label, text, message) => {
      await tap('Double time');
      await fill(label, text);
      await tap('Done');
      expect(screen.getByRole('alert')).toHaveTextContent(message);
    },
  );

  test('a contradiction clears when its other side is fixed', async () => {
    await tap('Double time');
    await fill('Hours a day before double time', '8');
    await fill('Hours a day before overtime', '7');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('premiums are summed up on their row', async () => {
  await openRules('Premiums');
  await tap('Evening');
  await tap('Remove premium');
  await tap('Weekend');
  await fill('Extra', '25');
  await tap('Only at certain hours');
  await tap('Only at certain hours');
  await tap('Done');
  expect(screen.getByText('Weekend +25%')).toBeOnTheScreen();
});

test('a premium needs a day', async () => {
  await openRules('Premiums');
  await tap('Other');
  await fill('Extra', '25');
  await tap('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/at least one day/);
});

test('a holiday date pays without asking from when', async () => {
  const holiday = {
    name: 'Holiday',
    days: [],
    onHolidays: true,
    window: null,
    unit: 'percent',
    value: 50,
  };
  await openRules('Premiums', {
    ...MONDAY_WORKED,
    jobs: [aJob({ rules: { premiums: [holiday] } })],
  });
  await pick('Add a date', '2026-03-02');
  await tap('Done');
  await tap('Save');
  await backToToday();
  expect(screen.getByLabelText('This week, £240.00, 8 h')).toBeOnTheScreen();
});

describe('a fortnightly pay period', () => {
  beforeEach(async () => {
    await openRules('Pay period', MONDAY_WORKED);
    await choose('How often', 'Every 2 weeks');
    await pick('First day of a period', '2026-02-02');
  });

  test('previews this period and the next payday', async () => {
    await pick('Payday for that period', '2026-02-20');
    expect(screen.getByText('2 Mar – 15 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^Fri,? 6 Mar 2026$/)).toBeOnTheScreen();
  });

  test('refuses a payday a year away', async () => {
    await pick('Payday for that period', '2027-02-20');
    await tap('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(/a payday closer/);
  });

  test('can be unset again', async () => {
    await choose('How often', 'Not set');
    await tap('Done');
    expect(
      screen.getByRole('button', { name: 'Pay period' }),
    ).toHaveTextContent(/Not set/);
  });
});

test('a saved automatic break can give way to rounding', async () => {
  await openRules('Breaks and rounding', {
    jobs: [aJob({ rules: { autoBreak: { lengthMin: 30, afterMin: 360 } } })],
  });
  await tap('Automatic break');
  await choose('Round start and end', 'Nearest 15 min');
  await tap('Done');
  expect(
    screen.getByRole('button', { name: 'Breaks and rounding' }),
  ).toHaveAccessibilityValue({ text: 'Nearest 15 min' });
});

test('a deduction is saved without asking from when', async () => {
  await openRules('Take-home pay', MONDAY_WORKED);
  await tap('Add a deduction');
  await fill('Deduction name', 'Tax');
  await fill('Taken off', '20');
  await tap('Done');
  await tap('Save');
  await tap('Warehouse');
  expect(screen.getByText('Tax 20%')).toBeOnTheScreen();
});

test('a preset replaces a longer period, and asks from when', async () => {
  const overtimePeriod = { days: 14, start: '2026-03-02' };
  await openRules('Overtime', {
    ...MONDAY_WORKED,
    jobs: [aJob({ rules: { overtimePeriod } })],
  });
  await tap('Standard');
  await tap('Done');
  await tap('Save');
  await tap('Apply');
  await tap('Warehouse');
  expect(screen.getByRole('button', { name: 'Overtime' })).toHaveTextContent(
    /40 h a week/,
  );
});
