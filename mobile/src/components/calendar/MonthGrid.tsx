import { View } from 'react-native';
import { datesIn, isWithin, periodOf } from '@shiftworth/pay';
import type { DateRange, LocalDate } from '@shiftworth/records';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { useFormat } from '../../providers/FormatProvider';
import { Column, Text } from '../../ui';
import { CELL_TEXT, DayCell } from './DayCell';
import type { CalendarEntry } from './useCalendarEntries';
import { WeekRows } from './WeekRows';

interface Props {
  /** A month, or a part of one. */
  days: DateRange;
  entries: CalendarEntry[];
  clashDates?: LocalDate[];
  onPressDay?(date: LocalDate): void;
}

export function MonthGrid({
  days,
  entries,
  clashDates = [],
  onPressDay,
}: Props) {
  const format = useFormat();
  const today = useToday();
  const firstWeek = periodOf('week', days.from, useSettings().weekStartsOn);
  const headings = datesIn(firstWeek).map(date => (
    <Text key={date} {...CELL_TEXT} variant="tiny" color="muted" centered>
      {format.shortWeekday(date)}
    </Text>
  ));
  const cells = datesIn({ from: firstWeek.from, to: days.to }).map(date =>
    isWithin(date, days) ? (
      <DayCell
        key={date}
        date={date}
        isToday={date === today}
        hasClash={clashDates.includes(date)}
        entries={entries.filter(entry => entry.date === date)}
        onPress={onPressDay}
      />
    ) : null,
  );
  return (
    <Column gap="xs">
      <View aria-hidden>
        <WeekRows cells={headings} />
      </View>
      <WeekRows cells={cells} />
    </Column>
  );
}
