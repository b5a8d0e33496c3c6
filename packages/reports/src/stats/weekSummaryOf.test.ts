import { aJob, aShift, daysOf } from '../../../../test/builders';
import { lastFinishedWeek, weekSummaryOf } from './weekSummaryOf';

const WEEK = { from: '2026-03-02', to: '2026-03-08' };

test.each(['2026-03-09', '2026-03-15'])(
  'on %s the last finished week ended on Sunday the 8th',
  today => {
    expect(lastFinishedWeek(today)).toEqual(WEEK);
  },
);

test('hourly pay includes overtime', () => {
  expect(weekSummaryOf([aJob()], daysOf([10]), WEEK)).toEqual({
    hours: 10,
    hourlyPay: 22,
    rateType: 'hourly',
  });
});

test('a week without shifts has no summary', () => {
  const around = [
    aShift({ date: '2026-03-01' }),
    aShift({ date: '2026-03-09' }),
  ];
  expect(weekSummaryOf([aJob()], around, WEEK)).toBeNull();
});

test.each([[[8]], [[8, 8, 8, 8, 8]]])(
  'a monthly salary counts by the hour when %j is all that is logged',
  days => {
    const job = aJob({
      rules: { rateType: 'fixed', fixedAmount: 2600, fixedPeriod: 'month' },
    });
    expect(weekSummaryOf([job], daysOf(days), WEEK)?.hourlyPay).toBe(15);
  },
);

test('the rate type is the one with the most hours', () => {
  const bar = aJob({ id: 'bar', rate: 60, rules: { rateType: 'shift' } });
  const shifts = [...daysOf([8]), ...daysOf([0, 6, 6], { jobId: 'bar' })];
  expect(weekSummaryOf([aJob(), bar], shifts, WEEK)).toEqual({
    hours: 20,
    hourlyPay: 14,
    rateType: 'shift',
  });
});

test('overlapping jobs never make more hours than a week has', () => {
  const shifts = [
    ...daysOf(Array(7).fill(24)),
    ...daysOf([8], { jobId: 'bar' }),
  ];
  const jobs = [aJob(), aJob({ id: 'bar' })];
  expect(weekSummaryOf(jobs, shifts, WEEK)?.hours).toBe(168);
});
