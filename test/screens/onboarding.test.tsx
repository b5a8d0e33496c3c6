import { screen } from '@testing-library/react-native';
import { HOUR } from '@shiftworth/pay';
import { createPhone, fill, tap } from '../support';
import { setUpJob } from './journeys';

async function firstLaunch(options) {
  const phone = createPhone(options);
  await phone.launch();
  return phone;
}

test('the currency starts as the phone’s own', async () => {
  await firstLaunch({ locale: { currency: 'CAD' } });
  expect(screen.getByText('Canadian Dollar (CAD)')).toBeOnTheScreen();
});

test('another currency is found by its country', async () => {
  await firstLaunch();
  await tap('Currency');
  await fill('Search by name, code or country', 'japan');
  await tap('Yen');
  await setUpJob('1200');
  expect(
    screen.getByText('Not clocked in · JP¥1,200 an hour'),
  ).toBeOnTheScreen();
});

test('the default rules are spelled out before they apply', async () => {
  await firstLaunch();
  expect(
    screen.getByText('After 8 h a day or 40 h a week, ×1.5'),
  ).toBeOnTheScreen();
  expect(screen.getByText('22:00 to 06:00, ×1.25')).toBeOnTheScreen();
});

test('a rate typed as 12,50 is 12.50', async () => {
  await firstLaunch();
  await setUpJob('12,50');
  expect(screen.getByText('Not clocked in · £12.50 an hour')).toBeOnTheScreen();
});

test.each([
  ['Job name', '  ', 'Enter a name'],
  ['Job name', 'x'.repeat(41), 'Use 40 characters or fewer'],
  ['Pay per hour', '-5', 'Enter 0 or more'],
  ['Pay per hour', 'twenty', 'Enter a number'],
  ['Pay per hour', '', 'Enter a number'],
])('%s "%s" is refused and stays as typed', async (label, text, message) => {
  await firstLaunch();
  await fill('Job name', 'Warehouse');
  await fill('Pay per hour', '20');
  await fill(label, text);
  await tap('Get started');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('an overtime multiplier under 1 is refused on its page', async () => {
  await firstLaunch();
  await tap('Overtime');
  await fill('Overtime pays', '0.5');
  await tap('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a number from 1 to 10',
  );
});

test('with daily overtime switched off, ten hours earn the plain rate', async () => {
  const phone = await firstLaunch();
  await tap('Overtime');
  await tap('Daily overtime');
  await tap('Done');
  await setUpJob();
  await tap('Clock in');
  await phone.wait(10 * HOUR);
  expect(screen.getByLabelText('Earned this shift, £200.00')).toBeOnTheScreen();
});

test('with night pay switched off, a night hour earns the plain rate', async () => {
  const phone = await firstLaunch({ now: '2026-03-16T23:00:00Z' });
  await tap('Night pay');
  await tap('Extra pay at night');
  await tap('Done');
  await setUpJob();
  await tap('Clock in');
  await phone.wait(HOUR);
  expect(screen.getByLabelText('Earned this shift, £20.00')).toBeOnTheScreen();
});

test('a salary is earned at its hourly base', async () => {
  const phone = await firstLaunch();
  await fill('Job name', 'Office');
  await tap('Fixed salary');
  await fill('Salary', '1,000');
  await tap('A week');
  await tap('Get started');
  await tap('Clock in');
  await phone.wait(2 * HOUR);
  expect(
    screen.getByLabelText('Towards your salary, £50.00'),
  ).toBeOnTheScreen();
});

test('a failed save is shown and keeps the input', async () => {
  const phone = await firstLaunch();
  phone.services.storage.failWrites = true;
  await setUpJob();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Warehouse');
});
