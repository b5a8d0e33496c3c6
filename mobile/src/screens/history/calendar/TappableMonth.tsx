import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { DateRange, LocalDate, Template } from '@shiftworth/records';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import type { CalendarEntry } from '../../../components/calendar/useCalendarEntries';
import { DaySheet } from './DaySheet';
import { usePlanning } from './usePlanning';

interface Props {
  month: DateRange;
  entries: CalendarEntry[];
  /** While one is picked, a tap plans or removes it. */
  picked: Template | undefined;
}

export function TappableMonth({ month, entries, picked }: Props) {
  const navigation = useNavigation();
  const planning = usePlanning();
  const [listedDate, setListedDate] = useState<LocalDate>();
  const entriesOn = (date: LocalDate) =>
    entries.filter(entry => entry.date === date);

  function edit(date: LocalDate, entry?: CalendarEntry) {
    setListedDate(undefined);
    navigation.navigate(
      'ShiftEditor',
      entry ? { shift: entry.shift, planned: entry.isPlanned } : { date },
    );
  }

  function pressDay(date: LocalDate) {
    const [first, second] = entriesOn(date);
    if (picked) {
      return planning.toggle(picked, date);
    }
    return second ? setListedDate(date) : edit(date, first);
  }

  return (
    <>
      <MonthGrid days={month} entries={entries} onPressDay={pressDay} />
      {listedDate !== undefined && (
        <DaySheet
          date={listedDate}
          entries={entriesOn(listedDate)}
          onEdit={edit}
          onClose={() => setListedDate(undefined)}
        />
      )}
    </>
  );
}
