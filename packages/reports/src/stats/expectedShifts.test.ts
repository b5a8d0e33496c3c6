import { addDays, clockTimeOf, datesIn, localDateOf } from '@shiftworth/pay';
import { aShift, MONDAY } from '../../../../test/builders';
import { expectedShifts } from './expectedShifts';
import { workPatternOf } from './workPatternOf';

const HOURS = {
  D: { from: '09:00', to: '17:00' },
  N: { from: '22:00', to: '06:00' },
};

/** A letter a day: D is a day shift, N a night and a dot is off. */
function continued(past, count) {
  const shifts = [...past].flatMap((letter, day) =>
    letter === '.'
      ? []
      : aShift({ date: addDays(MONDAY, day), ...HOURS[letter] }),
  );
  const today = addDays(MONDAY, past.length);
  const dates = datesIn({ from: today, to: addDays(today, count - 1) });
  const letters = new Map(
    expectedShifts(workPatternOf(shifts, today), dates).map(
      ({ start, zone }) => [
        localDateOf(start, zone),
        clockTimeOf(start, zone) === '09:00' ? 'D' : 'N',
      ],
    ),
  );
  return dates.map(date => letters.get(date) ?? '.').join('');
}

test.each([
  ['four on, four off', 'DDNN....'.repeat(4) + 'DD', 'NN....DDNN....DD'],
  ['one on, two off', 'D..'.repeat(10), 'D..D..D..D..'],
  ['weeks of days and nights', 'DDDDD..NNNNN..'.repeat(3), 'DDDDD..NNNNN..'],
  [
    'a week with a holiday behind it',
    'DDDDD..'.repeat(5) + '.......DDDDD..',
    'DDDDD..DDDDD..',
  ],
  [
    'a week after one extra shift',
    'DDDDD..'.repeat(4) + 'DDDDDD.',
    'DDDDD..DDDDD..',
  ],
])('continues %s', (_, past, next) => {
  expect(continued(past, next.length)).toBe(next);
});

test('work without a rota comes as often as it did', () => {
  expect(continued('DD...D....D.', 9)).toBe('.D..D..D.');
});
