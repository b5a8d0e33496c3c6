import { aJob, aShift, at } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

const now = at('2026-03-02 10:01') + 30_000;

test.each([
  {
    name: 'both ends go to the nearest step',
    shift: { from: '08:52', to: '16:53' },
    workedMin: 495,
  },
  {
    name: 'halfway goes to the later step',
    roundToMin: 6,
    shift: { to: '17:03' },
    workedMin: 486,
  },
  {
    name: 'breaks are not rounded',
    shift: { breaks: [['12:01', '12:21']] },
    workedMin: 460,
  },
  {
    name: 'a break outside the rounded times takes nothing',
    shift: { to: '17:06', breaks: [['17:01', '17:05']] },
    workedMin: 480,
  },
  {
    name: 'steps follow the local clock',
    roundToMin: 10,
    shift: { from: '09:01', to: '16:59', zone: 'Asia/Kathmandu' },
    workedMin: 480,
  },
  {
    name: 'a short shift can round to nothing',
    shift: { from: '09:01', to: '09:06' },
    workedMin: 0,
  },
  {
    name: 'an open shift runs to the second',
    shift: { from: '09:04', to: null },
    workedMin: 61.5,
  },
  {
    name: 'an open shift is empty until its rounded start',
    roundToMin: 6,
    shift: { from: '10:03', to: null },
    workedMin: 0,
  },
])('$name', ({ roundToMin = 15, shift, workedMin }) => {
  const job = aJob({ rules: { roundToMin } });
  expect(priceShifts([job], [aShift(shift)], now)).toMatchObject([
    { workedMin },
  ]);
});

test('a start that rounds to midnight stays on its own day', () => {
  const job = aJob({ rules: { roundToMin: 15 } });
  const shift = aShift({ from: '23:55', to: '04:00' });
  expect(priceShifts([job], [shift], 0)).toMatchObject([
    { date: '2026-03-02', workedMin: 240 },
  ]);
});
