import { aJob, aShift, at } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

const now = at('2026-03-02 12:00');

test.each([
  {
    name: 'a break is not worked',
    shift: aShift({ breaks: [['12:00', '12:30']] }),
    expected: { workedMin: 450, breakMin: 30 },
  },
  {
    name: 'breaks may come in any order',
    shift: aShift({
      breaks: [
        ['15:00', '15:15'],
        ['12:00', '12:30'],
      ],
    }),
    expected: { workedMin: 435, breakMin: 45 },
  },
  {
    name: 'overlapping breaks count once',
    shift: aShift({
      breaks: [
        ['12:00', '13:00'],
        ['12:15', '12:30'],
      ],
    }),
    expected: { workedMin: 420, breakMin: 60 },
  },
  {
    name: 'a paid break is shown, not deducted',
    shift: aShift({
      breaks: [
        ['10:00', '10:15', 'paid'],
        ['12:00', '12:30'],
      ],
    }),
    expected: { workedMin: 450, breakMin: 30, paidBreakMin: 15 },
  },
  {
    name: 'an open paid break keeps earning',
    shift: aShift({ to: null, breaks: [['11:00', null, 'paid']] }),
    expected: { workedMin: 180, paidBreakMin: 60, pay: 60 },
  },
  {
    name: 'seconds count',
    shift: aShift({ end: at('2026-03-02 09:01') + 15_000 }),
    expected: { workedMin: 1.25 },
  },
  {
    name: 'an open shift runs to now',
    shift: aShift({ to: null }),
    expected: { workedMin: 180 },
  },
  {
    name: 'an open break runs to now',
    shift: aShift({ to: null, breaks: [['11:00', null]] }),
    expected: { workedMin: 120, breakMin: 60 },
  },
  {
    name: 'a clock set back before the start makes no negative time',
    shift: aShift({ from: '13:00', to: null }),
    expected: { workedMin: 0, breakMin: 0, pay: 0 },
  },
  {
    name: 'a clock set back before a break makes no negative break',
    shift: aShift({ to: null, breaks: [['13:00', null]] }),
    expected: { workedMin: 180, breakMin: 0 },
  },
  {
    name: 'the spring clock change takes an hour',
    shift: aShift({ date: '2026-03-28', from: '23:00', to: '07:00' }),
    expected: { workedMin: 420 },
  },
  {
    name: 'the autumn clock change adds an hour',
    shift: aShift({ date: '2026-10-24', from: '23:00', to: '07:00' }),
    expected: { workedMin: 540 },
  },
  {
    name: 'a shift belongs to the day it starts on, where it was worked',
    shift: aShift({ from: '23:00', to: '07:00', zone: 'Pacific/Honolulu' }),
    expected: { date: '2026-03-02' },
  },
])('$name', ({ shift, expected }) => {
  expect(priceShifts([aJob()], [shift], now)).toMatchObject([expected]);
});

describe('by the wall clock', () => {
  const spring = { date: '2026-03-28', from: '23:00', to: '07:00' };
  const autumn = { ...spring, date: '2026-10-24' };

  test.each([
    {
      name: 'the skipped hour is paid',
      shift: spring,
      expected: { workedMin: 480, nightMin: 420, pay: 195 },
    },
    {
      name: 'the repeated hour is paid once',
      shift: autumn,
      expected: { workedMin: 480, nightMin: 420, pay: 195 },
    },
    {
      name: 'a break over the change is as long as the clock says',
      shift: { ...spring, breaks: [['00:45', '02:15']] },
      expected: { workedMin: 390, breakMin: 90 },
    },
    {
      name: 'a shift that ends at an earlier reading is empty',
      shift: {
        start: Date.parse('2026-10-25T01:45+01:00'),
        end: Date.parse('2026-10-25T01:15Z'),
      },
      expected: { workedMin: 0, breakMin: 0 },
    },
  ])('$name', ({ shift, expected }) => {
    const job = aJob({ rules: { clockChange: 'wall' } });
    expect(priceShifts([job], [aShift(shift)], 0)).toMatchObject([expected]);
  });
});
