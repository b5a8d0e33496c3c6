import { useTranslation } from 'react-i18next';
import { sumOf } from '@shiftworth/pay';
import { ShiftMark } from '../../../components/calendar/ShiftMark';
import type { CalendarEntry } from '../../../components/calendar/useCalendarEntries';
import { useFormat } from '../../../providers/FormatProvider';
import { Hint, Row, useColors } from '../../../ui';

export function Legend({ plans }: { plans: CalendarEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const time = format.duration(sumOf(plans, ({ minutes }) => minutes));
  return (
    <Row wrap spread>
      <Row>
        <ShiftMark color={colors.muted} isPlanned={false} />
        <Hint>{t('shift.worked')}</Hint>
      </Row>
      <Row>
        <ShiftMark color={colors.muted} isPlanned />
        <Hint>
          {t('history.calendar.planned', { count: plans.length, time })}
        </Hint>
      </Row>
    </Row>
  );
}
