import { screen } from '@testing-library/react-native';
import { aJob, daysOf, MONDAY } from '../builders';
import { choose, fill, pick, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

const paySchedule = {
  frequency: 'fortnightly',
  start: MONDAY,
  paydayAfterDays: 5,
};

async function openLastPayslip() {
  await tap(/^This pay period/);
  await tap(/^2 Mar – 15 Mar 2026/);
}

/** The fortnight comes to 15 hours and £300. */
async function launchOnPayslip(job = {}) {
  const phone = await launchWith({
    jobs: [aJob({ paySchedule, ...job })],
    shifts: daysOf([8, 7]),
  });
  await openLastPayslip();
  return phone;
}

async function check(gross: string, hours = '') {
  await fill('Hours (optional)', hours);
  await fill('Gross pay', gross);
  await tap('Check payslip');
}

async function logShift(date: string) {
  await tap('Add past shift');
  await pick('Date', date);
  await pick('Start', '09:00');
  await pick('End', '17:00');
  await tap('Save');
}

test('a payslip that lacks the weekend premium is found out', async () => {
  await launchWith();
  await tap('Settings');
  await tap(/^Jobs/);
  await tap(/^Warehouse/);
  await tap('Pay period');
  await choose('How often', 'Every 2 weeks');
  await pick('First day of a period', MONDAY);
  await tap('Done');
  await tap('Premiums');
  await tap('Weekend');
  await fill('Extra', '25');
  await tap('Done');
  await tap('Save');
  await tap('Back');
  await tap('Today');
  for (const day of ['03', '07', '10', '15']) {
    await logShift(`2026-03-${day}`);
  }
  await openLastPayslip();
  expectLabel('Gross pay, £720.00');
  await check('640', '32');
  expectText('£80.00 is missing');
  expectText(/^That equals the line “Weekend/);
  expectText('The hours match.');
}, 60_000);

test('a right payslip matches, also after a relaunch', async () => {
  const phone = await launchOnPayslip();
  await check('300,00', '15:00');
  await phone.relaunch();
  await openLastPayslip();
  expectText('Your pay matches');
});

test('a shortfall is owed until it is settled', async () => {
  await launchOnPayslip();
  await check('160', '8');
  expectText(/^That equals your shift on Tue,? 3 Mar/);
  await tap('Back');
  expectLabel('Still owed, £140.00');
  await tap(/£140.00 owed$/);
  await tap('Settled');
  await tap('Back');
  expectLabel(/Settled$/);
  expect(screen.queryByText('Still owed')).toBeNull();
});

test('the verdict follows a shift logged later', async () => {
  await launchOnPayslip();
  await check('460');
  expectText('£160.00 more than expected');
  await tap('Back');
  await tap('Back');
  await logShift('2026-03-10');
  await openLastPayslip();
  expectText('Your pay matches');
});

test('bad figures are refused beside their fields', async () => {
  await launchOnPayslip();
  await check('', '15:75');
  expectText('Enter a number');
  expectText('Enter this period’s hours, like 37.5 or 37:30');
});

test('a check can be removed', async () => {
  await launchOnPayslip();
  await check('160');
  await tap('Change figures');
  await tap('Remove check');
  await tap('Remove');
  await tap('Back');
  expectLabel(/Not checked$/);
});

test('take-home is an estimate from the job’s deductions', async () => {
  await launchOnPayslip({
    deductions: [{ name: 'Tax', unit: 'percent', value: 20 }],
  });
  expectLabel('Tax, -£60.00');
  expectLabel('Estimated take-home, £240.00');
});
