import { aJob, aPremium, daysOf } from '../../../test/builders';
import { mergeLines } from './mergeLines';
import { priceShifts } from './priceShifts';

const jobs = [aJob(), aJob({ id: 'bar', rate: 15 })];
const shifts = [...daysOf([10, 9]), ...daysOf([0, 0, 4], { jobId: 'bar' })];

test('sums the lines that share a kind and a rate', () => {
  expect(mergeLines(priceShifts(jobs, shifts, 0))).toEqual([
    { kind: 'regular', minutes: 960, rate: 20, multiplier: null, amount: 320 },
    { kind: 'overtime', minutes: 180, rate: 30, multiplier: 1.5, amount: 90 },
    { kind: 'regular', minutes: 240, rate: 15, multiplier: null, amount: 60 },
  ]);
});

test('leaves the shifts’ own lines alone', () => {
  const priced = priceShifts(jobs, shifts, 0);
  mergeLines(priced);
  expect(priced[0].lines[0].amount).toBe(160);
});

test('keeps premiums with different names apart', () => {
  const premiums = ['Early', 'Site'].map(name =>
    aPremium({ name, days: [1, 2] }),
  );
  const priced = priceShifts(
    [aJob({ rules: { premiums } })],
    daysOf([1, 1]),
    0,
  );
  expect(mergeLines(priced)).toMatchObject([
    { kind: 'regular' },
    { name: 'Early', amount: 20 },
    { name: 'Site', amount: 20 },
  ]);
});
