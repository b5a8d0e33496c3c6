import { aJob, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: 'the seventh day is overtime, even in a short week',
    shifts: daysOf([2, 2, 2, 2, 2, 2, 4]),
    lastPay: 120,
  },
  {
    name: 'after 8 h it is double time',
    shifts: daysOf([2, 2, 2, 2, 2, 2, 10]),
    lastPay: 320,
  },
  {
    name: 'a day off breaks the run',
    shifts: daysOf([2, 2, 0, 2, 2, 2, 4]),
    lastPay: 80,
  },
  {
    name: 'a day of leave breaks the run',
    shifts: [
      ...daysOf([8], { type: 'leave' }),
      ...daysOf([0, 2, 2, 2, 2, 2, 4]),
    ],
    lastPay: 80,
  },
  {
    name: 'seven days across two weeks do not count',
    shifts: daysOf([0, 2, 2, 2, 2, 2, 2, 4]),
    lastPay: 80,
  },
])('$name', ({ shifts, lastPay }) => {
  const job = aJob({ rules: { seventhDay: true } });
  expect(priceShifts([job], shifts, 0).at(-1).pay).toBe(lastPay);
});
