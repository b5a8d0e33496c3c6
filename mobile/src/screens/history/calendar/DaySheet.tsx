import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@shiftworth/records';
import { ShiftMark } from '../../../components/calendar/ShiftMark';
import type { CalendarEntry } from '../../../components/calendar/useCalendarEntries';
import { useEntryText } from '../../../components/calendar/useEntryText';
import { useFormat } from '../../../providers/FormatProvider';
import { Button, ListRow, Sheet } from '../../../ui';

interface Props {
  date: LocalDate;
  entries: CalendarEntry[];
  /** Without an entry, it adds a shift. */
  onEdit(date: LocalDate, entry?: CalendarEntry): void;
  onClose(): void;
}

export function DaySheet({ date, entries, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useEntryText();
  return (
    <Sheet title={format.fullDay(date)} onClose={onClose}>
      {entries.map(entry => (
        <ListRow
          key={entry.shift.id}
          title={textOf(entry).title}
          detail={textOf(entry).detail}
          leading={
            <ShiftMark color={entry.job?.color} isPlanned={entry.isPlanned} />
          }
          onPress={() => onEdit(date, entry)}
        />
      ))}
      <Button
        look="soft"
        glyph={Plus}
        label={t('history.add')}
        onPress={() => onEdit(date)}
      />
    </Sheet>
  );
}
