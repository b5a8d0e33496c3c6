import { axisTicks } from './axisTicks';

test.each([
  [0, [0, 1]],
  [40, [0, 10, 20, 30, 40]],
  [47.5, [0, 20, 40, 60]],
  [3000.0000000001, [0, 1000, 2000, 3000]],
])('the axis for %d is %j', (largest, ticks) => {
  expect(axisTicks(largest)).toEqual(ticks);
});
