import { parseHours } from './payslip';

test.each([
  ['37.5', 2250],
  ['37,5', 2250],
  ['37,500', 2250],
  ['37:30', 2250],
  ['37:75', NaN],
])('%s hours are %d minutes', (typed, minutes) => {
  expect(parseHours(typed)).toBe(minutes);
});
