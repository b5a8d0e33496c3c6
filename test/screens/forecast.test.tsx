import { aJob, daysOf } from '../builders';
import { tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

const TWO_WEEKS = daysOf([8, 8, 8, 8, 8, 0, 0, 8, 8, 8, 8, 8]);

async function openForecast(options = {}) {
  await launchWith({ premium: true, shifts: TWO_WEEKS, ...options });
  await tap('Stats');
}

test('shows the month’s pay and hours, and what they rest on', async () => {
  await openForecast();
  expectLabel('Expected for March 2026, £3,520.00');
  expectLabel('Hours, 176 h');
  expectText(/your 10 shifts since 2 Mar/);
});

test('says when there is too little history', async () => {
  await openForecast({ shifts: daysOf([8]) });
  expectText(/Too little history/);
  expectLabel('So far in March 2026, £160.00');
});

test('a salary stays the salary', async () => {
  await openForecast({
    jobs: [aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } })],
  });
  expectLabel('Expected for March 2026, £3,000.00');
});

test('a rounding row makes the rows add up to the total', async () => {
  await openForecast({ jobs: [aJob({ rate: 20.00005 })] });
  expectLabel('Expected for March 2026, £3,520.01');
  expectLabel('Rounding, £0.01');
});

test('a day of leave is part of the salary, not pay on top', async () => {
  await openForecast({
    jobs: [aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } })],
    shifts: [{ ...TWO_WEEKS[0], type: 'leave' }, ...TWO_WEEKS.slice(1)],
  });
  expectLabel(/^Fixed salary, .*£3,000.00$/);
});
