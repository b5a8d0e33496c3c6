import { aJob, aPremium, aShift, MONDAY } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

const saturday = { date: '2026-03-07' };
const fridayNight = { date: '2026-03-06', from: '20:00', to: '04:00' };
const weekend = aPremium();
const perHour = aPremium({ unit: 'perHour', value: 2 });

test.each([
  {
    name: 'a percentage is of the rate',
    shift: saturday,
    lines: { Weekend: 80 },
  },
  {
    name: 'an amount is per hour',
    premium: perHour,
    shift: saturday,
    lines: { Weekend: 16 },
  },
  {
    name: 'other days earn nothing, holiday or not',
    shift: { date: MONDAY },
    lines: {},
  },
  {
    name: 'a holiday counts whatever its weekday',
    premium: aPremium({ onHolidays: true }),
    shift: { date: MONDAY },
    lines: { Weekend: 80 },
  },
  {
    name: 'a window narrows the days',
    premium: aPremium({ window: { from: '15:00', to: '23:00' } }),
    shift: saturday,
    lines: { Weekend: 20 },
  },
  {
    name: 'each moment of a window is judged by its own date',
    premium: aPremium({
      name: 'Friday',
      days: [5],
      window: { from: '21:00', to: '03:00' },
    }),
    shift: fridayNight,
    lines: { night: 30, Friday: 30 },
  },
  {
    name: 'premiums add up',
    shift: fridayNight,
    lines: { night: 30, Weekend: 40 },
  },
  {
    name: 'or only the highest counts',
    rules: { premiumStacking: 'highest' },
    shift: fridayNight,
    lines: { night: 10, Weekend: 40 },
  },
  {
    name: 'the highest is the one that pays most',
    premium: perHour,
    rules: { premiumStacking: 'highest' },
    shift: fridayNight,
    lines: { night: 30 },
  },
  {
    name: 'a per-shift job uses its hourly base, without night',
    rate: 80,
    rules: { rateType: 'shift' },
    shift: fridayNight,
    lines: { Weekend: 20 },
  },
  {
    name: 'a fixed job uses its hourly base, without night',
    rules: { rateType: 'fixed', fixedAmount: 1000, fixedPeriod: 'week' },
    shift: fridayNight,
    lines: { Weekend: 50 },
  },
  {
    name: 'on-call at its own rate earns none',
    rules: { onCallHourly: 5 },
    shift: { ...saturday, type: 'oncall' },
    lines: {},
  },
])('$name', ({ premium = weekend, rate, rules, shift, lines }) => {
  const job = aJob({
    rate,
    rules: { premiums: [premium], ...rules },
    holidays: [MONDAY],
  });
  const [priced] = priceShifts([job], [aShift(shift)], 0);
  const amounts = priced.lines
    .slice(1)
    .map(({ kind, name = kind, amount }) => [name, amount]);
  expect(Object.fromEntries(amounts)).toEqual(lines);
});
