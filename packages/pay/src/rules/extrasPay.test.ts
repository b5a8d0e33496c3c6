import { aJob, aShift } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: 'tips and a bonus are added to pay',
    shift: { tips: 12.5, bonus: 30 },
    expected: { extrasPay: 42.5, pay: 202.5 },
  },
  {
    name: 'mileage is a distance at the job’s rate',
    rules: { mileageRate: 0.45 },
    shift: { mileage: 20 },
    expected: { extrasPay: 9, pay: 169 },
  },
  {
    name: 'mileage without a rate makes no line',
    shift: { mileage: 20 },
    expected: { lines: [{ kind: 'regular' }] },
  },
  {
    name: 'extras come on top of a salary',
    rules: { rateType: 'fixed', fixedAmount: 3000 },
    shift: { bonus: 50 },
    expected: { extrasPay: 50, pay: 3050 },
  },
])('$name', ({ rules, shift, expected }) => {
  expect(priceShifts([aJob({ rules })], [aShift(shift)], 0)).toMatchObject([
    expected,
  ]);
});
