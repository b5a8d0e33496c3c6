import ICAL from 'ical.js';
import type { Instant, Shift } from '@shiftworth/records';

/** An .ics file of the shifts. It holds their titles and times, and neither pay nor notes. */
export function rotaCalendar(
  shifts: readonly Shift[],
  titleOf: (shift: Shift) => string,
): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Shiftworth//Rota//EN');
  for (const shift of shifts) {
    const event = new ICAL.Component('vevent');
    // The same id on each share lets a calendar update an event rather than double it.
    event.addPropertyWithValue('uid', `${shift.id}@app.shiftworth`);
    event.addPropertyWithValue('dtstamp', inUtc(shift.updatedAt));
    event.addPropertyWithValue('dtstart', inUtc(shift.start));
    event.addPropertyWithValue('dtend', inUtc(shift.end ?? shift.start));
    event.addPropertyWithValue('summary', titleOf(shift));
    calendar.addSubcomponent(event);
  }
  return ICAL.stringify(calendar.jCal);
}

function inUtc(instant: Instant) {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}
