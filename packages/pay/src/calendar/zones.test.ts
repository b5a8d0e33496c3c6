import { clockTimeOf, instantAt, localDateOf } from './zones';

describe.each([
  ['UTC', '2026-03-02T23:30Z', '2026-03-02', '23:30'],
  ['Asia/Kathmandu', '2026-03-02T23:30Z', '2026-03-03', '05:15'],
  ['Asia/Calcutta', '2026-03-02T23:30Z', '2026-03-03', '05:00'],
  ['America/Los_Angeles', '1970-01-01T00:00Z', '1969-12-31', '16:00'],
  ['Europe/London', '2060-07-01T23:30Z', '2060-07-02', '00:30'],
])('in %s, %s is %s %s', (zone, utc, date, time) => {
  const instant = Date.parse(utc);

  test('from the instant', () => {
    expect([localDateOf(instant, zone), clockTimeOf(instant, zone)]).toEqual([
      date,
      time,
    ]);
  });

  test('to the instant', () => {
    expect(instantAt(date, time, zone)).toBe(instant);
  });
});

test.each([
  ['a skipped time moves forward', '2026-03-08', '02:30', '03:30-04:00'],
  ['the first time after the gap', '2026-03-08', '03:00', '03:00-04:00'],
  ['a repeated time is the first', '2026-11-01', '01:30', '01:30-04:00'],
  ['the first time after the repeat', '2026-11-01', '02:00', '02:00-05:00'],
])('%s', (_name, date, time, expected) => {
  expect(instantAt(date, time, 'America/New_York')).toBe(
    Date.parse(`${date}T${expected}`),
  );
});

test('an unknown zone is an error, not UTC', () => {
  expect(() => localDateOf(0, 'Mars/Olympus')).toThrow('Unknown time zone');
});
