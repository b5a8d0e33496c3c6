import { screen } from '@testing-library/react-native';
import { aJob, daysOf } from '../builders';
import { tap } from '../support';
import { launchWith } from './journeys';

const TWO_WEEKS = daysOf([8, 8, 8, 8, 8, 0, 0, 8, 8, 8, 8, 8]);

async function openForecast(options = {}) {
  await launchWith({ premium: true, shifts: TWO_WEEKS, ...options });
  await tap('Stats');
}

test('shows the month’s pay and hours, and what they rest on', async () => {
  await openForecast();
  expect(
    screen.getByLabelText('Expected for March 2026, £3,520.00'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 176 h')).toBeOnTheScreen();
  expect(screen.getByText(/your 10 shifts since 2 Mar/)).toBeOnTheScreen();
});

test('says when there is too little history', async () => {
  await openForecast({ shifts: daysOf([8]) });
  expect(screen.getByText(/Too little history/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('So far in March 2026, £160.00'),
  ).toBeOnTheScreen();
});

test('a salary stays the salary', async () => {
  await openForecast({
    jobs: [aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } })],
  });
  expect(
    screen.getByLabelText('Expected for March 2026, £3,000.00'),
  ).toBeOnTheScreen();
});

test('a rounding row makes the rows add up to the total', async () => {
  await openForecast({ jobs: [aJob({ rate: 20.00005 })] });
  expect(
    screen.getByLabelText('Expected for March 2026, £3,520.01'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Rounding, £0.01')).toBeOnTheScreen();
});

test('a day of leave is part of the salary, not pay on top', async () => {
  await openForecast({
    jobs: [aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } })],
    shifts: [{ ...TWO_WEEKS[0], type: 'leave' }, ...TWO_WEEKS.slice(1)],
  });
  expect(
    screen.getByLabelText(/^Fixed salary, .*£3,000.00$/),
  ).toBeOnTheScreen();
});
