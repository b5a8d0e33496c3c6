import { aJob, aShift, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: 'a short shift earns the whole amount',
    shifts: daysOf([3]),
    pay: [160],
  },
  {
    name: 'overtime past the covered hours earns in full',
    shifts: daysOf([10]),
    pay: [220],
  },
  {
    name: 'overtime within them earns only the extra',
    shifts: daysOf([8, 8, 8, 8, 8, 8]),
    pay: [160, 160, 160, 160, 160, 240],
  },
  {
    name: 'a shift can hold both kinds of overtime',
    shifts: daysOf([8, 8, 8, 8, 8, 10]),
    pay: [160, 160, 160, 160, 160, 300],
  },
  {
    name: 'with no daily threshold the amount covers every hour',
    rules: { dailyOtThresholdMin: null },
    shifts: daysOf([10, 10, 10, 10, 10]),
    pay: [160, 160, 160, 160, 240],
  },
  {
    name: 'the amount is due from clock-in',
    rules: { dailyOtThresholdMin: null },
    shifts: [aShift({ to: null })],
    pay: [160],
  },
  {
    name: 'nights earn no premium',
    shifts: [aShift({ from: '22:00', to: '06:00' })],
    pay: [160],
  },
])('$name', ({ rules, shifts, pay }) => {
  const job = aJob({ rate: 160, rules: { rateType: 'shift', ...rules } });
  const priced = priceShifts([job], shifts, shifts[0].start);
  expect(priced.map(shift => shift.pay)).toEqual(pay);
});
