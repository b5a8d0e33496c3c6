import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { daysBetween, localDateOf, type PricedShift } from '@shiftworth/pay';
import { jobOf } from '@shiftworth/records';
import { radius, space } from '@shiftworth/theme';
import { useDeleteShift } from '../../../hooks/useDeleteShift';
import { useSlot } from '../../../hooks/useSlot';
import { useFormat } from '../../../providers/FormatProvider';
import { jobsSlot } from '../../../store/slots';
import { Badge, Card, Column, Hint, Row, Text } from '../../../ui';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  priced: PricedShift;
  /** For a row whose heading does not name the day. */
  showsDay: boolean;
}

export function ShiftRow({ priced, showsDay }: Props) {
  const navigation = useNavigation();
  const deleteShift = useDeleteShift();
  const { shift } = priced;
  const job = jobOf(useSlot(jobsSlot), shift.jobId);
  const texts = useRowTexts(priced, job?.name);
  return (
    <SwipeToDelete
      label={texts.spoken}
      onPress={() => navigation.navigate('ShiftEditor', { shift })}
      onDelete={() => deleteShift(shift)}
    >
      <Card style={styles.card}>
        <View style={[styles.stripe, { backgroundColor: job?.color }]} />
        <Column gap="xs" grow>
          <Row spread wrap>
            <Text variant="strong" tabular>
              {texts.times}
              {texts.daysLater && <Hint>{` ${texts.daysLater}`}</Hint>}
            </Text>
            <Text variant="strong" tabular>
              {texts.pay}
            </Text>
          </Row>
          <Hint>
            {[showsDay && texts.day, texts.worked, job?.name]
              .filter(Boolean)
              .join(' · ')}
          </Hint>
          {(texts.type || texts.overtime) && (
            <Row wrap gap="xs">
              {texts.type && <Badge label={texts.type} />}
              {texts.overtime && (
                <Badge tone="success" label={texts.overtime} />
              )}
            </Row>
          )}
          {shift.note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {shift.note}
            </Text>
          )}
        </Column>
      </Card>
    </SwipeToDelete>
  );
}

function useRowTexts(priced: PricedShift, jobName: string | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, date, otMin } = priced;
  const count = daysBetween(
    date,
    localDateOf(shift.end ?? shift.start, shift.zone),
  );
  const day = format.day(date);
  const times = format.shiftTimes(shift);
  const daysLater = count > 0 && t('history.row.daysLater', { count });
  const endsLater = count > 0 && t('history.row.endsLater', { count });
  const worked = format.duration(
    priced.workedMin + priced.leaveMin + priced.sickMin,
  );
  const type = shift.type !== 'normal' && t(`shift.types.${shift.type}`);
  const overtime =
    Math.round(otMin) > 0 &&
    t('history.row.overtime', { time: format.duration(otMin) });
  const pay = format.money(priced.pay);
  const spoken = [
    day,
    times,
    endsLater,
    jobName,
    type,
    worked,
    overtime,
    pay,
    shift.note,
  ]
    .filter(Boolean)
    .join(', ');
  return { day, times, daysLater, worked, type, overtime, pay, spoken };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingVertical: space.md,
    paddingStart: space.md,
  },
  stripe: { width: space.xs, borderRadius: radius.pill },
});
