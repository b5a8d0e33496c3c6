import { isPremiumAt } from './entitlement';

const EXPIRY = Date.parse('2026-03-01T12:00:00Z');

test.each([
  ['before the expiry', '2026-02-20T00:00:00Z', true],
  ['at the last second of grace', '2026-03-04T12:00:00Z', true],
  ['one second later', '2026-03-04T12:00:01Z', false],
])('premium %s', (_, now, expected) => {
  expect(isPremiumAt(EXPIRY, Date.parse(now))).toBe(expected);
});

test('someone who never bought is not premium', () => {
  expect(isPremiumAt(null, 0)).toBe(false);
});
