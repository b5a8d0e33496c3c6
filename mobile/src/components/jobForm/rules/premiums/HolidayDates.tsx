import { useState } from 'react';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JobForm, LocalDate } from '@shiftworth/records';
import { useToday } from '../../../../hooks/useNow';
import { useFormat } from '../../../../providers/FormatProvider';
import { useServices } from '../../../../providers/ServicesProvider';
import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  Section,
  Text,
} from '../../../../ui';
import { useJobField } from '../../useJobField';

export function HolidayDates() {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: dates, onChange } = useJobField('holidays');
  const paysHolidays = useWatch({
    compute: ({ premiums }: JobForm) =>
      premiums.some(({ onHolidays }) => onHolidays),
  });
  const without = (date: LocalDate) => dates.filter(other => other !== date);

  if (!paysHolidays && dates.length === 0) {
    return null;
  }
  return (
    <Section title={t('job.holidays.title')}>
      {dates.length === 0 ? (
        <Text color="muted">{t('job.holidays.empty')}</Text>
      ) : (
        <ListCard>
          {dates.map(date => (
            <ListRow
              key={date}
              title={format.date(date)}
              trailing={
                <IconButton
                  glyph={Trash}
                  color="muted"
                  label={t('job.holidays.remove', { date: format.date(date) })}
                  onPress={() => onChange(without(date))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <AddDateButton
        onAdd={date => onChange([...without(date), date].sort())}
      />
    </Section>
  );
}

function AddDateButton({ onAdd }: { onAdd(date: LocalDate): void }) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        look="soft"
        glyph={CalendarPlus}
        label={t('job.holidays.add')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimeDialog
          mode="date"
          title={t('job.holidays.add')}
          value={today}
          onCancel={() => setPicking(false)}
          onPick={date => {
            setPicking(false);
            onAdd(date);
          }}
        />
      )}
    </>
  );
}
