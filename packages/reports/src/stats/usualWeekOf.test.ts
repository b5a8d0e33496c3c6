import { aJob, daysOf } from '../../../../test/builders';
import { incomeOf } from './incomeOf';
import { usualWeekOf } from './usualWeekOf';

const usual = (job, shifts) => usualWeekOf(job, [job], shifts, '2026-03-09');

test('overtime is a share of the hours and leaves the rate alone', () => {
  expect(usual(aJob(), daysOf([10, 10, 10, 10]))).toMatchObject({
    rate: 20,
    hours: 40,
    overtimePercent: 20,
  });
});

test('a rise counts in full at once', () => {
  const job = aJob();
  job.rates[0].amounts.push({ from: '2026-03-09', amount: 25 });
  expect(usual(job, daysOf([8, 8])).rate).toBe(25);
});

test('a salary is whole whatever the hours', () => {
  const job = aJob({ rules: { rateType: 'fixed', fixedAmount: 2600 } });
  expect(incomeOf(usual(job, daysOf([7, 7, 7])), 1.5)).toBeCloseTo(600);
});

test('without history, a full-time week at the job’s rate stands in', () => {
  const job = aJob({ rate: 120, rules: { rateType: 'shift' } });
  expect(usual(job, [])).toMatchObject({
    rate: 15,
    hours: 40,
    isFromHistory: false,
  });
});

test('leave on a salary is not counted a second time', () => {
  const salaried = aJob({
    rules: { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' },
  });
  const shifts = [
    ...daysOf([8], { type: 'leave' }),
    ...daysOf([0, 8, 8, 8, 8]),
  ];
  expect(usualWeekOf(salaried, [salaried], shifts, '2026-03-09').rate).toBe(25);
});
