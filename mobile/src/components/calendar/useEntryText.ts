import { useTranslation } from 'react-i18next';
import { useFormat } from '../../providers/FormatProvider';
import type { CalendarEntry } from './useCalendarEntries';

export function useEntryText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ shift, isPlanned, minutes, job, templateName }: CalendarEntry) => {
    const type =
      shift.type === 'normal' ? undefined : t(`shift.types.${shift.type}`);
    const name = templateName ?? type;
    return {
      name,
      title: t(`history.calendar.${isPlanned ? 'plannedAt' : 'workedAt'}`, {
        times: format.shiftTimes(shift),
      }),
      detail: [name, job?.name, format.duration(minutes)]
        .filter(Boolean)
        .join(', '),
    };
  };
}
