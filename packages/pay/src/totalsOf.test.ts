import { aJob, daysOf } from '../../../test/builders';
import { priceShifts } from './priceShifts';
import { totalsOf } from './totalsOf';

test('adds up every figure', () => {
  const shifts = daysOf([10, 10], {
    from: '13:00',
    breaks: [['17:00', '17:30']],
  });
  expect(totalsOf(priceShifts([aJob()], shifts, 0))).toEqual({
    shifts: 2,
    workedMin: 1140,
    breakMin: 60,
    paidBreakMin: 0,
    leaveMin: 0,
    sickMin: 0,
    otMin: 180,
    nightMin: 120,
    pay: 420,
    otPay: 90,
    extrasPay: 0,
  });
});
