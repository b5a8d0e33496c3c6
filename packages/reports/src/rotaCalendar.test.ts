import { convertIcsCalendar } from 'ts-ics';
import { aShift } from '../../../test/builders';
import { rotaCalendar } from './rotaCalendar';

const eventsOf = (shift, title = 'Ward') =>
  convertIcsCalendar(
    undefined,
    rotaCalendar([shift], () => title),
  ).events;

test('another parser reads a night over the clock change', () => {
  expect(
    eventsOf(aShift({ date: '2026-03-28', from: '22:00', to: '06:00' })),
  ).toMatchObject([
    {
      start: { date: new Date('2026-03-28T22:00Z') },
      end: { date: new Date('2026-03-29T05:00Z') },
    },
  ]);
});

test('an event’s id is its shift’s', () => {
  expect(eventsOf(aShift({ id: 'abc' }))[0].uid).toBe('abc@app.shiftworth');
});

test('a title stays text', () => {
  const title = 'Café, bar; kitchen\nEND:VEVENT';
  expect(rotaCalendar([aShift()], () => title)).toContain(
    '\r\nSUMMARY:Café\\, bar\\; kitchen\\nEND:VEVENT\r\n',
  );
});

test('neither the note nor any amount is shared', () => {
  expect(
    rotaCalendar([aShift({ note: 'private', tips: 77.25 })], () => 'Ward'),
  ).not.toMatch(/private|77\.25/);
});
