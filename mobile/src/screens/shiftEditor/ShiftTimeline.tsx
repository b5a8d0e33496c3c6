import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { datesIn, instantAt, localDateOf } from '@shiftworth/pay';
import type { Instant, Shift } from '@shiftworth/records';
import { radius, space } from '@shiftworth/theme';
import { useFormat } from '../../providers/FormatProvider';
import { Column, Dot, Hint, Row, useColors } from '../../ui';

interface Props {
  shift: Shift & { end: Instant };
  /** The job's colour. */
  color: string;
}

/** Work and breaks along one bar from start to end, with a notch at each midnight. */
export function ShiftTimeline({ shift, color }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { start, end, zone, breaks } = shift;
  const spoken = [
    t('editor.timeline.shiftSpan', { times: format.shiftTimes(shift) }),
    ...breaks.map(pause =>
      t('editor.timeline.breakSpan', {
        times: format.shiftTimes({ ...pause, zone }),
      }),
    ),
  ];
  return (
    <Column gap="xs" accessible role="img" aria-label={spoken.join(', ')}>
      <Bar shift={shift} color={color} />
      <Row spread wrap>
        <Hint tabular>{format.timeAt(start, zone)}</Hint>
        <Row gap="md">
          <Key color={color} label={t('editor.timeline.work')} />
          {breaks.length > 0 && (
            <Key color={colors.pause} label={t('editor.timeline.break')} />
          )}
        </Row>
        <Hint tabular>{format.timeAt(end, zone)}</Hint>
      </Row>
    </Column>
  );
}

function Bar({ shift: { start, end, zone, breaks }, color }: Props) {
  const colors = useColors();
  const percentAt = (instant: Instant) =>
    100 * Math.min(Math.max((instant - start) / (end - start), 0), 1);
  const midnights = datesIn({
    from: localDateOf(start, zone),
    to: localDateOf(end, zone),
  })
    .map(date => instantAt(date, '00:00', zone))
    .filter(midnight => start < midnight && midnight < end);
  return (
    <View style={[styles.bar, { backgroundColor: color }]}>
      {breaks.map(pause => (
        <View
          key={pause.id}
          style={[
            styles.mark,
            {
              start: `${percentAt(pause.start)}%`,
              end: `${100 - percentAt(pause.end ?? end)}%`,
              backgroundColor: colors.pause,
            },
          ]}
        />
      ))}
      {midnights.map(midnight => (
        <View
          key={midnight}
          style={[
            styles.mark,
            styles.notch,
            {
              start: `${percentAt(midnight)}%`,
              backgroundColor: colors.surface,
            },
          ]}
        />
      ))}
    </View>
  );
}

function Key({ color, label }: { color: string; label: string }) {
  return (
    <Row gap="xs">
      <Dot color={color} />
      <Hint>{label}</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.xl, borderRadius: radius.sm, overflow: 'hidden' },
  mark: { position: 'absolute', top: 0, bottom: 0 },
  notch: { width: space.xxs },
});
