import { aJob, aShift } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: '7 h 30 min at 20',
    shift: aShift({ breaks: [['12:00', '12:30']] }),
    expected: { pay: 150, otPay: 0 },
  },
  {
    name: '10 h with 2 h of overtime',
    shift: aShift({ to: '19:00' }),
    expected: { pay: 220, otPay: 60 },
  },
  {
    name: 'a normal shift earns the night premium by the clock',
    shift: aShift({ from: '20:00', to: '02:00' }),
    expected: { pay: 140 },
  },
  {
    name: 'a night shift worked by day earns none',
    shift: aShift({ type: 'night' }),
    expected: { pay: 160 },
  },
  {
    name: 'night time without a premium is reported, but makes no line',
    rules: { nightMultiplier: 1 },
    shift: aShift({ from: '20:00', to: '02:00' }),
    expected: { pay: 120, nightMin: 240, lines: [{ kind: 'regular' }] },
  },
])('$name', ({ rules, shift, expected }) => {
  expect(priceShifts([aJob({ rules })], [shift], 0)).toMatchObject([expected]);
});

test('overtime and the night premium add up, a line each', () => {
  const shift = aShift({ from: '13:00', to: '23:00' });
  expect(priceShifts([aJob()], [shift], 0)[0].lines).toEqual([
    { kind: 'regular', minutes: 480, rate: 20, multiplier: null, amount: 160 },
    { kind: 'overtime', minutes: 120, rate: 30, multiplier: 1.5, amount: 60 },
    { kind: 'night', minutes: 60, rate: 5, multiplier: 1.25, amount: 5 },
  ]);
});
