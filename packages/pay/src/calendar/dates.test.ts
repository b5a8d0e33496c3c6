import { addDays, addMonths, daysBetween, weekdayOf } from './dates';

test.each([
  ['into a leap day', '2028-02-28', 1, '2028-02-29'],
  ['back over new year', '2027-01-01', -1, '2026-12-31'],
])('adds days %s', (_name, date, days, expected) => {
  expect(addDays(date, days)).toBe(expected);
});

test.each([
  ['keeping the day', '2026-12-15', 1, '2027-01-15'],
  ['stopping at the end of a short month', '2027-01-31', 1, '2027-02-28'],
  ['backwards into a leap February', '2028-03-31', -1, '2028-02-29'],
])('adds months, %s', (_name, date, months, expected) => {
  expect(addMonths(date, months)).toBe(expected);
});

test.each([
  ['forwards over a clock change', '2026-03-28', '2026-03-30', 2],
  ['backwards', '2026-03-30', '2026-03-28', -2],
])('counts days %s', (_name, from, to, expected) => {
  expect(daysBetween(from, to)).toBe(expected);
});

test('Sunday is weekday 0', () => {
  expect(weekdayOf('2026-03-01')).toBe(0);
});
