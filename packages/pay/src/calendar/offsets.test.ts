import { zoneWithOffset } from './offsets';
import { HOUR } from './units';

test.each([
  [-3, 'Etc/GMT+3'],
  [5.75, 'Asia/Kathmandu'],
])('a clock %d hours from UTC is kept as %s', (hours, zone) => {
  expect(zoneWithOffset(hours * HOUR, Date.parse('2026-03-02'))).toBe(zone);
});
