import { HOUR, MINUTE } from '@shiftworth/pay';
import { aShift, at } from '../../../../../test/builders';
import { formFromShift } from './formFromShift';
import { shiftFromForm } from './shiftFromForm';

const utc = (time: string) => Date.parse(`2026-${time}Z`);
const span = (start: string, end: string) => ({
  id: start,
  start: utc(start),
  end: utc(end),
});
const clocked = (times, ...breaks) => ({ ...aShift(), ...times, breaks });
const typedBreak = (start: string, end: string) => ({
  id: 'typed',
  start,
  end,
  onLaterDay: false,
});

function edit(saved, changes = {}, neighbours = []) {
  const { id, zone } = saved;
  return shiftFromForm(
    { ...formFromShift(saved), ...changes },
    { id, zone, saved },
    neighbours,
  );
}

test.each([
  [
    'seconds',
    clocked(
      span('03-02T09:00:20', '03-02T17:00:41'),
      span('03-02T12:00:05', '03-02T12:00:10'),
      span('03-02T12:00:20', '03-02T12:00:50'),
    ),
  ],
  ['less than a minute', clocked(span('03-02T09:00:20', '03-02T09:00:41'))],
  ['the mark of a call-out', aShift({ calledIn: true })],
  ['a day and some seconds', clocked(span('03-02T09:00:20', '03-03T09:00:41'))],
  [
    'a break on its second day',
    clocked(
      span('03-02T08:00:00', '03-03T18:00:00'),
      span('03-03T12:00:00', '03-03T12:30:00'),
    ),
  ],
  [
    'a break of over a day',
    clocked(
      span('03-02T08:00:00', '03-03T18:00:00'),
      span('03-02T12:00:00', '03-03T13:00:00'),
    ),
  ],
  [
    'an end in the repeated hour',
    clocked(span('10-25T00:45:00', '10-25T01:15:00')),
  ],
  [
    'a start in the repeated hour',
    clocked(
      span('10-25T01:10:00', '10-25T06:00:00'),
      span('10-25T01:30:00', '10-25T01:50:00'),
    ),
  ],
])('an untouched shift with %s comes back the same', (_, shift) => {
  expect(edit(shift)).toEqual(shift);
});

test('moving a shift to another day keeps its length to the second', () => {
  const shift = clocked(span('03-02T09:00:20', '03-02T17:00:41'));
  expect(edit(shift, { date: '2026-03-04' })).toMatchObject({
    start: utc('03-04T09:00:20'),
    end: utc('03-04T17:00:41'),
  });
});

test('a typed start meets a shift that ended within that minute', () => {
  const before = clocked(span('03-02T09:00:20', '03-02T17:00:41'));
  const { start } = edit(
    aShift({ from: '18:00', to: '20:00' }),
    { start: '17:00' },
    [before],
  );
  expect(start).toBe(utc('03-02T17:00:41'));
});

test('a typed break meets the start of its shift', () => {
  const shift = clocked(span('03-02T09:00:20', '03-02T17:00:41'));
  const { breaks } = edit(shift, { breaks: [typedBreak('09:00', '09:15')] });
  expect(breaks[0].start).toBe(utc('03-02T09:00:20'));
});

test('a typed break meets the clocked break before it', () => {
  const shift = clocked({}, span('03-02T12:00:05', '03-02T12:30:10'));
  const { breaks } = edit(shift, {
    breaks: [...formFromShift(shift).breaks, typedBreak('12:30', '12:45')],
  });
  expect(breaks[1].start).toBe(utc('03-02T12:30:10'));
});

test.each([
  ['23:45', '00:15', '2026-03-02 23:45'],
  ['02:00', '02:30', '2026-03-03 02:00'],
])('a night shift’s break from %s to %s starts at %s', (from, to, start) => {
  const { breaks } = edit(aShift({ from: '22:00', to: '06:00' }), {
    breaks: [typedBreak(from, to)],
  });
  expect(breaks).toMatchObject([
    { start: at(start), end: at(start) + 30 * MINUTE },
  ]);
});

test('the same start and end make 24 hours', () => {
  const { start, end } = edit(aShift(), { end: '09:00' });
  expect(end - start).toBe(24 * HOUR);
});
