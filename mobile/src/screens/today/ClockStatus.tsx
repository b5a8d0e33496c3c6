import { useTranslation } from 'react-i18next';
import { openBreakOf, type Job, type Shift } from '@shiftworth/records';
import { useToday } from '../../hooks/useNow';
import { useFormat } from '../../providers/FormatProvider';
import { Column, Row, Text } from '../../ui';
import { PulsingDot } from './PulsingDot';

interface Props {
  job: Job;
  openShift: Shift | null;
}

export function ClockStatus({ job, openShift }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const activity = openShift?.type === 'oncall' ? 'onCall' : 'working';
  const pause = openShift && openBreakOf(openShift);
  return (
    <Row gap="md">
      <PulsingDot color={job.color} pulsing={openShift !== null && !pause} />
      <Column gap="xxs" grow>
        <Text variant="heading" numberOfLines={2}>
          {job.name}
        </Text>
        {openShift ? (
          <Text variant="label" color={pause ? 'warning' : 'accent'}>
            {t(`today.status.${pause ? 'onBreak' : activity}`, {
              time: format.timeAt((pause ?? openShift).start, openShift.zone),
            })}
          </Text>
        ) : (
          <Text variant="label" color="muted">
            {t('today.status.idle', { pay: format.jobPay(job, today) })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
