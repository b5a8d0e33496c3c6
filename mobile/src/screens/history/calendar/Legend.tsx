import { useTranslation } from 'react-i18next';
import { ShiftMark } from '../../../components/calendar/ShiftMark';
import type { CalendarEntry } from '../../../components/calendar/useCalendarEntries';
import { useFormat } from '../../../providers/FormatProvider';
import { Row, Text, useColors } from '../../../ui';

export function Legend({ plans }: { plans: CalendarEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const time = format.duration(
    plans.reduce((sum, { minutes }) => sum + minutes, 0),
  );
  return (
    <Row wrap spread>
      <Row>
        <ShiftMark color={colors.muted} isPlanned={false} />
        <Text variant="caption" color="muted">
          {t('shift.worked')}
        </Text>
      </Row>
      <Row>
        <ShiftMark color={colors.muted} isPlanned />
        <Text variant="caption" color="muted">
          {t('history.calendar.planned', { count: plans.length, time })}
        </Text>
      </Row>
    </Row>
  );
}
