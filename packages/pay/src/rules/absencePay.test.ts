import { aJob, daysOf } from '../../../../test/builders';
import { priceAsEarned, priceShifts } from '../priceShifts';
import { totalsOf } from '../totalsOf';

const salary = { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' };
const leave = daysOf([8], { type: 'leave' });

test.each([
  {
    name: 'leave earns the rate, apart from hours worked',
    shifts: leave,
    expected: { workedMin: 0, leaveMin: 480, sickMin: 0, pay: 160 },
  },
  {
    name: 'sickness earns no overtime or premium',
    shifts: daysOf([12], { type: 'sick', from: '20:00' }),
    expected: { sickMin: 720, otMin: 0, nightMin: 0, pay: 240 },
  },
  {
    name: 'leave fills no threshold',
    shifts: [...leave, ...daysOf([0, 8, 8, 8, 8, 8])],
    expected: { otMin: 0, pay: 960 },
  },
  {
    name: 'half a day off earns half a per-shift amount',
    rate: 160,
    rules: { rateType: 'shift' },
    shifts: daysOf([4], { type: 'leave' }),
    expected: { pay: 80 },
  },
  {
    name: 'a salary is not paid twice',
    rules: salary,
    shifts: [...leave, ...daysOf([0, 8])],
    expected: { pay: 1000 },
  },
  {
    name: 'leave alone earns the salary',
    rules: salary,
    shifts: leave,
    expected: { pay: 1000 },
  },
  {
    name: 'on Today it earns the salary’s hourly base',
    price: priceAsEarned,
    rules: salary,
    shifts: leave,
    expected: { pay: 200 },
  },
])('$name', ({ price = priceShifts, rate, rules, shifts, expected }) => {
  expect(totalsOf(price([aJob({ rate, rules })], shifts, 0))).toMatchObject(
    expected,
  );
});
