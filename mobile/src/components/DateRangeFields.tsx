import { useTranslation } from 'react-i18next';
import type { DateRange } from '@shiftworth/records';
import { DateTimeField, SideBySide } from '../ui';

interface Props {
  value: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function DateRangeFields({ value: { from, to }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SideBySide>
      <DateTimeField
        mode="date"
        narrow
        label={t('history.range.from')}
        value={from}
        onChange={date => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateTimeField
        mode="date"
        narrow
        label={t('history.range.to')}
        value={to}
        onChange={date =>
          onChange({ from: date < from ? date : from, to: date })
        }
      />
    </SideBySide>
  );
}
