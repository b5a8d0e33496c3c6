import { screen } from '@testing-library/react-native';
import { daysOf } from '../builders';
import { fill, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

async function openSimulator() {
  const phone = await launchWith({
    premium: true,
    shifts: daysOf([10, 10, 10, 10], { date: '2026-03-09' }),
  });
  await tap('Stats');
  await tap('Simulator');
  return phone;
}

test('starts from the worker’s own figures', async () => {
  await openSimulator();
  expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('40');
  expectLabel('Projected over 4 weeks, £3,520.00');
  expectText('The same as now');
});

test('compares a rise with now, and saves nothing', async () => {
  const { writes } = (await openSimulator()).services.storage;
  const before = writes.length;
  await fill('Rate per hour', '22,50');
  expectText('£440.00 more than now');
  await tap('Back to my figures');
  expect(screen.getByLabelText('Rate per hour')).toHaveDisplayValue('20');
  expect(writes).toHaveLength(before);
});

test.each([
  ['Rate per hour', 'abc', 'Enter an amount from 0 to 1,000,000,000'],
  ['Hours a week', '169', 'Enter more than 0 and at most 168 hours'],
  ['Weeks', '1.5', 'Enter a whole number from 1 to 520'],
  ['Overtime share', '101', 'Enter a share from 0 to 100'],
])('%s refuses %s', async (label, text, error) => {
  await openSimulator();
  await fill(label, text);
  expectText(error);
  expect(screen.queryByLabelText(/^Projected/)).toBeNull();
});
