import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, dateOfShift, isWithin, periodOf } from '@shiftworth/pay';
import type { DateRange, Shift, Template } from '@shiftworth/records';
import type { Clash } from '@shiftworth/reports';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import {
  useCalendarEntries,
  useMeasuredPlans,
} from '../../components/calendar/useCalendarEntries';
import { useSettings } from '../../hooks/useSettings';
import { useFormat } from '../../providers/FormatProvider';
import { Column, Stepper } from '../../ui';

interface Props {
  range: DateRange;
  shifts: Shift[];
  clashes: Clash[];
  templates: Template[];
}

export function Preview({ range, shifts, clashes, templates }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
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
    shifts.filter(shift => isWithin(dateOfShift(shift), days)),
  );
  const entries = useCalendarEntries([], planned, templates);
  return (
    <Column gap="xs">
      <Stepper
        title={format.month(month.from)}
        previous={{
          label: t('history.period.month.previous'),
          disabled: month.from <= range.from,
          onPress: () => goTo(addDays(month.from, -1)),
        }}
        next={{
          label: t('history.period.month.next'),
          disabled: month.to >= range.to,
          onPress: () => goTo(addDays(month.to, 1)),
        }}
      />
      <MonthGrid
        days={days}
        entries={entries}
        clashDates={clashes.map(({ shift }) => dateOfShift(shift))}
      />
    </Column>
  );
}
