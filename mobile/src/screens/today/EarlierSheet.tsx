import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  clockTimeOf,
  HOUR,
  instantAt,
  localDateOf,
  MINUTE,
} from '@shiftworth/pay';
import {
  LONGEST_SHIFT_MS,
  type Instant,
  type Shift,
} from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { Button, Chip, DateTimeField, Row, Sheet } from '../../ui';
import type { Punch, TimeQuestion } from './useTimeClock';

const MINUTES_AGO = [5, 10, 15, 30, 60, 120];
const USUAL_SHIFT_MS = 8 * HOUR;

interface Props extends TimeQuestion {
  openShift: Shift | null;
  onAnswer(punch: Punch, at: Instant): Promise<void>;
  onClose(): void;
}

function likelyMoment(
  punch: Punch,
  openShift: Shift | null,
  now: Instant,
): Instant {
  if (openShift && punch === 'start') {
    return openShift.start;
  }
  if (openShift && punch === 'end') {
    return Math.min(now, openShift.start + USUAL_SHIFT_MS);
  }
  return now;
}

/** Asks when something really happened. Picking the time is the answer, to save a tap. */
export function EarlierSheet({
  punch,
  reason,
  openShift,
  onAnswer,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock, DateTimeDialog } = useServices();
  const saving = useTask();
  const zone = openShift?.zone ?? clock.zone();
  const [likely] = useState(likelyMoment(punch, openShift, clock.now()));
  const [day, setDay] = useState(localDateOf(likely, zone));
  const [pickingTime, setPickingTime] = useState(false);
  const longAgo =
    openShift !== null && clock.now() - openShift.start > LONGEST_SHIFT_MS;

  const answer = (at: Instant) => saving.run(() => onAnswer(punch, at));

  return (
    <Sheet title={t(`today.earlier.${punch}.question`)} onClose={onClose}>
      <FailureBanner error={saving.error ?? reason} />
      {!longAgo && (
        <Row wrap>
          {MINUTES_AGO.map(minutes => (
            <Chip
              key={minutes}
              label={t('today.earlier.ago', { time: format.duration(minutes) })}
              onPress={() => answer(clock.now() - minutes * MINUTE)}
            />
          ))}
        </Row>
      )}
      <DateTimeField
        mode="date"
        label={t('today.earlier.day')}
        value={day}
        onChange={setDay}
      />
      <Button
        label={t('today.earlier.time')}
        onPress={() => setPickingTime(true)}
      />
      {pickingTime && (
        <DateTimeDialog
          mode="time"
          title={t(`today.earlier.${punch}.question`)}
          value={clockTimeOf(likely, zone)}
          onCancel={() => setPickingTime(false)}
          onPick={time => {
            setPickingTime(false);
            answer(instantAt(day, time, zone));
          }}
        />
      )}
    </Sheet>
  );
}
