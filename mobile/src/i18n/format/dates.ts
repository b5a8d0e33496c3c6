import { addDays, clockTimeOf } from '@shiftworth/pay';
import type {
  ClockTime,
  DateRange,
  Instant,
  LocalDate,
  Shift,
} from '@shiftworth/records';
import type { DeviceLocale } from '../../services/locale';

const A_SUNDAY = '2023-01-01';

export function dateFormats({ languageTag, uses24HourClock }: DeviceLocale) {
  // Dates and times are already local, so they are written as if in UTC.
  function writer(options: Intl.DateTimeFormatOptions) {
    const intl = new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: 'UTC',
    });
    return (date: LocalDate, time: ClockTime = '12:00') =>
      intl.format(Date.parse(`${date}T${time}:00Z`));
  }
  const weekday = writer({ weekday: 'long' });
  const dayAndMonth = writer({ day: 'numeric', month: 'short' });
  const dayAndYear = writer({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const clock = writer(
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const time = (value: ClockTime) => clock(A_SUNDAY, value);
  const timeAt = (instant: Instant, zone: string) =>
    time(clockTimeOf(instant, zone));
  return {
    /** Mon, 16 Mar 2026 */
    date: writer({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    /** Mon 16 Mar */
    day: writer({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** Monday 16 March */
    fullDay: writer({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Mon */
    shortWeekday: writer({ weekday: 'short' }),
    /** 16 Mar */
    dayAndMonth,
    /** 16 Mar 2026 */
    dayAndYear,
    /** Mar */
    shortMonth: writer({ month: 'short' }),
    /** March 2026 */
    month: writer({ month: 'long', year: 'numeric' }),
    year: writer({ year: 'numeric' }),
    /** 16 Mar – 22 Mar 2026 */
    range({ from, to }: DateRange) {
      const inOneYear = from.slice(0, 4) === to.slice(0, 4);
      const first = inOneYear ? dayAndMonth(from) : dayAndYear(from);
      return from === to ? dayAndYear(to) : `${first} – ${dayAndYear(to)}`;
    },
    /** 0 is Sunday. */
    weekday: (index: number) => weekday(addDays(A_SUNDAY, index)),
    time,
    timeAt,
    /** 09:00 – 17:00, where the shift was worked. */
    shiftTimes: ({ start, end, zone }: Pick<Shift, 'start' | 'end' | 'zone'>) =>
      `${timeAt(start, zone)} – ${end === null ? '' : timeAt(end, zone)}`,
  };
}
