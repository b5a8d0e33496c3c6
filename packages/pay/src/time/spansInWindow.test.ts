import { aJob, aShift } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  { name: 'a day shift has no night time', shift: aShift(), hours: 0 },
  {
    name: 'a window may cross midnight',
    shift: aShift({ from: '20:00', to: '02:00' }),
    hours: 4,
  },
  {
    name: 'an early start catches the end of last night',
    shift: aShift({ from: '04:00', to: '12:00' }),
    hours: 2,
  },
  {
    name: 'a long shift meets two nights',
    shift: aShift({ from: '05:00', to: '23:30' }),
    hours: 2.5,
  },
  {
    name: 'a break is not night time',
    shift: aShift({ from: '20:00', to: '02:00', breaks: [['21:30', '22:30']] }),
    hours: 3.5,
  },
  {
    name: 'the window follows the clock where the shift was worked',
    shift: aShift({ from: '22:00', to: '06:00', zone: 'Asia/Tokyo' }),
    hours: 8,
  },
  {
    name: 'the night the clocks go forward is short',
    shift: aShift({ date: '2026-03-28', from: '21:00', to: '07:00' }),
    hours: 7,
  },
  {
    name: 'the night the clocks go back is long',
    shift: aShift({ date: '2026-10-24', from: '21:00', to: '07:00' }),
    hours: 9,
  },
  {
    name: 'a window that closes in the repeated hour closes twice',
    rules: { nightEnd: '01:30' },
    shift: aShift({ date: '2026-10-24', from: '21:00', to: '07:00' }),
    hours: 4,
  },
  {
    name: 'a window may lie within a day',
    rules: { nightStart: '15:00', nightEnd: '16:30' },
    shift: aShift(),
    hours: 1.5,
  },
  {
    name: 'a window with equal ends is empty',
    rules: { nightStart: '12:00', nightEnd: '12:00' },
    shift: aShift(),
    hours: 0,
  },
])('$name', ({ rules, shift, hours }) => {
  const [priced] = priceShifts([aJob({ rules })], [shift], 0);
  expect(priced.nightMin / 60).toBe(hours);
});
