import { firstWeekday } from './firstWeekday';

test.each([
  ['US', 0],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('a week in region "%s" starts on day %i', (region, day) => {
  expect(firstWeekday(region)).toBe(day);
});
