import { aShift } from '../../../../test/builders';
import { cycleDayOn, separateClashes } from './layRotation';

test('a cycle runs backwards from its first day too', () => {
  expect(
    cycleDayOn(
      { days: ['a', null, null], firstDay: '2026-03-10' },
      '2026-03-09',
    ),
  ).toBe(2);
});

test('a shift that overlaps the night before it in the same cycle is a clash', () => {
  const night = aShift({ from: '22:00', to: '07:00' });
  const early = aShift({ date: '2026-03-03', from: '06:00' });
  expect(separateClashes([night, early], [], 0)).toEqual({
    free: [night],
    clashes: [{ shift: early, other: night }],
  });
});
