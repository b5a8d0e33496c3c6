import { aJob, daysOf } from '../../../../test/builders';
import { percentChange, trendOf } from './trendOf';

const everyDay = count => daysOf(Array(count).fill(4), { date: '2026-02-01' });
const monthTrend = (today, shifts, job = aJob()) =>
  trendOf([job], shifts, { unit: 'month', today, weekStartsOn: 1 });

test('today is left out until it is worked', () => {
  expect(monthTrend('2026-03-10', everyDay(37)).previous.range.to).toBe(
    '2026-02-09',
  );
  expect(monthTrend('2026-03-10', everyDay(38)).previous.range.to).toBe(
    '2026-02-10',
  );
});

test('after a short month both sides have its length', () => {
  const { current, previous } = monthTrend('2026-03-31', everyDay(59));
  expect([current.totals.shifts, previous.totals.shifts]).toEqual([28, 28]);
});

test('a salary does not look like a rise early in the month', () => {
  const job = aJob({ rules: { rateType: 'fixed', fixedAmount: 3000 } });
  const { current, previous } = monthTrend('2026-03-03', everyDay(31), job);
  expect(percentChange(previous.totals.pay, current.totals.pay)).toBe(0);
});

test('there is no percentage of nothing', () => {
  expect(percentChange(0, 100)).toBeNull();
});
