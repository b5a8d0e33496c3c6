import { addDays, priceShifts } from '@shiftworth/pay';
import { aJob, daysOf, MONDAY } from '../../../../test/builders';
import { habitsOf } from './habitsOf';

const habits = shifts => habitsOf(priceShifts([aJob()], shifts, 0));

test.each([
  [['23:00', '01:00'], '00:00'],
  [['21:00', '22:00'], '21:30'],
  [['06:00', '14:00', '22:00'], null],
])('starts at %j average to %s', (starts, average) => {
  const shifts = starts.flatMap((from, day) =>
    daysOf([1], { from, date: addDays(MONDAY, day) }),
  );
  expect(habits(shifts).averageStart).toBe(average);
});

test('the busiest weekday has the most hours', () => {
  expect(habits(daysOf([4, 10, 0, 0, 0, 0, 0, 4]))).toMatchObject({
    busiestWeekday: 2,
    averageWorkedMin: 360,
  });
});
