import { aShift, at } from '../../../test/builders';
import { planDueAt, restOfPlan } from './plannedShift';

const onCall = aShift({
  date: '2026-03-01',
  from: '17:00',
  to: '09:00',
  type: 'oncall',
});
const day = aShift();

test('arriving early begins the day’s plan, not the end of the night’s', () => {
  expect(planDueAt([onCall, day], at('2026-03-02 08:55'))).toBe(day);
});

test('a plan is not due more than three hours ahead', () => {
  expect(planDueAt([day], at('2026-03-02 05:59'))).toBeUndefined();
});

describe('a plan from 09:00 to 17:00', () => {
  test.each([
    ['working it with overtime', '08:50', '19:00'],
    ['going home early', '09:00', '11:00'],
  ])('is used up by %s', (_, from, to) => {
    expect(restOfPlan(day, aShift({ from, to }))).toBeNull();
  });

  test('starts later when the shift before runs over', () => {
    expect(
      restOfPlan(day, aShift({ from: '01:00', to: '09:05' })),
    ).toMatchObject({
      start: at('2026-03-02 09:05'),
      end: at('2026-03-02 17:00'),
    });
  });

  test('ends sooner when the next shift starts early', () => {
    expect(
      restOfPlan(day, aShift({ from: '16:55', to: '23:00' })),
    ).toMatchObject({
      start: at('2026-03-02 09:00'),
      end: at('2026-03-02 16:55'),
    });
  });
});
