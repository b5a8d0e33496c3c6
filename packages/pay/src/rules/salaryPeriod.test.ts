import { aJob, aShift } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';
import { roundMoney } from '../roundMoney';

const shifts = ['2026-03-10', '2026-03-20', '2026-04-05'].map(date =>
  aShift({ date }),
);

test.each([
  [
    '2,600 a month, paid from the 15th',
    'month',
    'monthly',
    '2026-01-15',
    [2600, 1300, 1300],
  ],
  [
    '2,600 a month, paid twice a month',
    'month',
    'twiceMonthly',
    '2026-01-01',
    [1300, 1300, 1300],
  ],
  [
    '2,600 a month, paid every 2 weeks',
    'month',
    'fortnightly',
    '2026-03-02',
    [1200, 1200, 1200],
  ],
  [
    '2,600 a week, paid every 4 weeks',
    'week',
    'fourWeekly',
    '2026-03-02',
    [5200, 5200, 10400],
  ],
])('%s', (_, fixedPeriod, frequency, start, expected) => {
  const job = aJob({
    rules: { rateType: 'fixed', fixedAmount: 2600, fixedPeriod },
    paySchedule: { frequency, start, paydayAfterDays: 0 },
  });
  expect(
    priceShifts([job], shifts, 0).map(({ pay }) => roundMoney(pay, 2)),
  ).toEqual(expected);
});
