import { aJob, aShift } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

const onCall = aShift({ type: 'oncall', from: '00:00', to: '12:00' });
const fullDay = aShift({ type: 'h24', from: '08:00', to: '08:00' });

test.each([
  {
    name: 'on-call earns its rate, with no overtime or night premium',
    rules: { onCallHourly: 5 },
    shifts: [onCall],
    expected: [{ pay: 60, workedMin: 720, otMin: 0, nightMin: 360 }],
  },
  {
    name: 'an on-call rate of 0 is still a rate',
    rules: { onCallHourly: 0 },
    shifts: [onCall],
    expected: [{ pay: 0 }],
  },
  {
    name: 'on-call does not count towards thresholds',
    rules: { onCallHourly: 5 },
    shifts: [onCall, aShift({ from: '12:00', to: '20:00' })],
    expected: [{ otMin: 0 }, { otMin: 0 }],
  },
  {
    name: 'on-call without a rate is a normal shift',
    shifts: [onCall],
    expected: [{ pay: 310, otMin: 240 }],
  },
  {
    name: 'a 24 h shift earns its amount',
    rules: { shift24Amount: 400 },
    shifts: [fullDay],
    expected: [{ pay: 400, workedMin: 1440, otMin: 0 }],
  },
  {
    name: 'a 24 h shift without an amount is a normal shift',
    shifts: [fullDay],
    expected: [{ pay: 680, otMin: 960 }],
  },
])('$name', ({ rules, shifts, expected }) => {
  expect(priceShifts([aJob({ rules })], shifts, 0)).toMatchObject(expected);
});
