import { datesIn, isWithin, periodOf } from './periods';

test.each([
  ['day', '2028-02-09', '2028-02-09'],
  ['week', '2028-02-07', '2028-02-13'],
  ['month', '2028-02-01', '2028-02-29'],
  ['year', '2028-01-01', '2028-12-31'],
] as const)('the %s around a date', (unit, from, to) => {
  expect(periodOf(unit, '2028-02-09', 1)).toEqual({ from, to });
});

test.each([
  ['starts a week from Sunday', 0, '2026-03-01'],
  ['ends a week from Monday', 1, '2026-02-23'],
  ['is second in a week from Saturday', 6, '2026-02-28'],
])('a Sunday %s', (_name, weekStartsOn, from) => {
  expect(periodOf('week', '2026-03-01', weekStartsOn).from).toBe(from);
});

const range = { from: '2026-02-28', to: '2026-03-02' };

test('a range lists both its ends', () => {
  expect(datesIn(range)).toEqual(['2026-02-28', '2026-03-01', '2026-03-02']);
});

test.each([
  ['2026-02-27', false],
  ['2026-02-28', true],
  ['2026-03-02', true],
  ['2026-03-03', false],
])('%s is within the range: %s', (date, expected) => {
  expect(isWithin(date, range)).toBe(expected);
});
