import { useState } from 'react';
import { isWithin, localDateOf, periodOf } from '@shiftworth/pay';
import type { DateRange, Shift, Template } from '@shiftworth/records';
import type { Clash } from '@shiftworth/reports';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthHeading } from '../../components/calendar/MonthHeading';
import {
  useCalendarEntries,
  useMeasuredPlans,
} from '../../components/calendar/useCalendarEntries';
import { useSettings } from '../../hooks/useSettings';
import { Column } from '../../ui';

interface Props {
  range: DateRange;
  shifts: Shift[];
  clashes: Clash[];
  templates: Template[];
}

export function Preview({ range, shifts, clashes, templates }: Props) {
  const { weekStartsOn } = useSettings();
  const [date, goTo] = useState(range.from);
  const month = periodOf(
    'month',
    isWithin(date, range) ? date : range.from,
    weekStartsOn,
  );
  const days = {
    from: month.from > range.from ? month.from : range.from,
    to: month.to < range.to ? month.to : range.to,
  };
  const planned = useMeasuredPlans(
    shifts.filter(({ start, zone }) =>
      isWithin(localDateOf(start, zone), days),
    ),
  );
  const entries = useCalendarEntries([], planned, templates);
  return (
    <Column gap="xs">
      <MonthHeading month={month} limits={range} onGoTo={goTo} />
      <MonthGrid
        days={days}
        entries={entries}
        clashDates={clashes.map(({ shift }) =>
          localDateOf(shift.start, shift.zone),
        )}
      />
    </Column>
  );
}
