import { screen } from '@testing-library/react-native';
import { aJob, daysOf } from '../builders';
import { fill, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

async function openSettings(options) {
  const phone = await launchWith(options);
  await tap('Settings');
  return phone;
}

test('a new currency is still there after a relaunch', async () => {
  const phone = await openSettings();
  await tap('Currency');
  await fill('Search by name, code or country', 'eur');
  await tap('Euro');
  await phone.relaunch();
  expectLabel('Earned today, €0.00');
});

test('a new first day of the week reprices nothing', async () => {
  // Sunday's 8 h are all overtime in the job's Monday-to-Sunday week.
  await openSettings({
    now: '2026-03-08T18:00:00Z',
    shifts: daysOf([8, 8, 8, 8, 8, 0, 8]),
  });
  await tap('First day of the week');
  await tap('Sunday');
  await tap('Today');
  expectLabel('This week, £240.00, 8 h');
});

test('the overtime rules of an only job open directly', async () => {
  await openSettings();
  await tap('Overtime rules');
  await fill('Hours a week before overtime', '37,5');
  await tap('Save');
  expectText('After 8 h a day or 37 h 30 min a week, ×1.5');
});

test('with two jobs, overtime rules ask which', async () => {
  await openSettings({
    jobs: [
      aJob(),
      aJob({ id: 'bar', name: 'Bar', rules: { otMultiplier: 2 } }),
    ],
  });
  await tap('Overtime rules');
  await tap('Bar');
  expect(screen.getByLabelText('Overtime pays')).toHaveDisplayValue('2');
});

test('the privacy page names the version', async () => {
  await openSettings();
  await tap('Privacy and version');
  expectText(/^Shiftworth \d+\.\d+\.\d+$/);
});
