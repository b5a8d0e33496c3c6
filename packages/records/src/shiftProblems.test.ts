import { aShift, at } from '../../../test/builders';
import { findShiftProblem } from './shiftProblems';

const NOW = at('2026-03-02 20:00');
const problemOf = (shift, neighbours = []) =>
  findShiftProblem(aShift(shift), neighbours, NOW)?.code;

test.each([
  ['an end at the start', { end: at('2026-03-02 09:00') }, 'endNotAfterStart'],
  ['36 h and a minute', { end: at('2026-03-03 21:01') }, 'shiftTooLong'],
  ['a note of 2,001 characters', { note: 'x'.repeat(2001) }, 'noteTooLong'],
  [
    'a break that runs past the end',
    { breaks: [['16:30', '17:30']] },
    'breakOutsideShift',
  ],
  [
    'an open break in a finished shift',
    { breaks: [['16:30', null]] },
    'breakOutsideShift',
  ],
  [
    'a break that runs backwards',
    { breaks: [['13:00', '12:00']] },
    'breakEndNotAfterStart',
  ],
  [
    'breaks that overlap',
    {
      breaks: [
        ['12:15', '13:00'],
        ['12:00', '12:30'],
      ],
    },
    'breaksOverlap',
  ],
])('refuses %s', (_, shift, code) => {
  expect(problemOf(shift)).toBe(code);
});

test.each([
  ['exactly 36 h', { end: at('2026-03-03 21:00') }],
  ['a note of 2,000 emoji', { note: '🌙'.repeat(2000) }],
  [
    'breaks that touch',
    {
      breaks: [
        ['12:00', '12:30'],
        ['12:30', '13:00'],
      ],
    },
  ],
  ['an open break in an open shift', { to: null, breaks: [['12:00', null]] }],
])('accepts %s', (_, shift) => {
  expect(problemOf(shift)).toBeUndefined();
});

describe('beside a shift from 09:00 to 17:00', () => {
  test.each([
    ['16:00 to 18:00', { from: '16:00', to: '18:00' }, 'overlap'],
    ['a shift around it', { from: '08:00', to: '18:00' }, 'overlap'],
    [
      'a clock-in backdated to before it',
      { from: '08:00', to: null },
      'overlap',
    ],
    ['a shift that only touches it', { from: '17:00', to: '18:00' }, undefined],
    ['the same hours at another job', { jobId: 'other' }, undefined],
    ['an edit of itself', { to: '18:00' }, undefined],
  ])('%s', (_, shift, code) => {
    expect(problemOf(shift, [aShift()])).toBe(code);
  });
});

test('an open shift takes up the time until now', () => {
  expect(
    problemOf({ from: '18:00', to: '19:00' }, [aShift({ to: null })]),
  ).toBe('overlap');
});
