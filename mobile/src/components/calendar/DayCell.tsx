import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { sumOf } from '@shiftworth/pay';
import type { LocalDate } from '@shiftworth/records';
import { radius, space } from '@shiftworth/theme';
import { useFormat } from '../../providers/FormatProvider';
import { Row, Text, Touchable, useColors } from '../../ui';
import { ShiftMark } from './ShiftMark';
import type { CalendarEntry } from './useCalendarEntries';
import { useEntryText } from './useEntryText';

/** Seven columns leave text little room to grow. */
export const CELL_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface Props {
  date: LocalDate;
  isToday: boolean;
  hasClash: boolean;
  entries: CalendarEntry[];
  onPress?(date: LocalDate): void;
}

export function DayCell({ onPress, ...day }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useEntryText();
  const shifts = day.entries
    .map(textOf)
    .map(({ title, detail }) => `${title}, ${detail}`);
  const spoken = [
    format.fullDay(day.date),
    day.isToday && t('history.period.today'),
    shifts.join('. ') ||
      t(day.hasClash ? 'rota.lay.clash' : 'history.calendar.free'),
  ]
    .filter(Boolean)
    .join('. ');
  return onPress ? (
    <Touchable
      aria-label={spoken}
      onPress={() => onPress(day.date)}
      style={styles.cell}
    >
      <Face {...day} />
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={spoken} style={styles.cell}>
      <Face {...day} />
    </View>
  );
}

function Face({ date, isToday, hasClash, entries }: Omit<Props, 'onPress'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const textOf = useEntryText();
  const names = entries.map(entry => textOf(entry).name);
  const name =
    names.length > 1
      ? t('history.calendar.several', { count: names.length })
      : names[0];
  const minutes = sumOf(entries, entry => entry.minutes);
  const hours = format.number(Math.round((minutes / 60) * 10) / 10);
  const plan = entries.find(({ isPlanned }) => isPlanned);
  const hasWork = entries.some(({ isPlanned }) => !isPlanned);
  return (
    <View
      style={[
        styles.face,
        { borderColor: plan?.job?.color ?? colors.border },
        hasWork && { backgroundColor: colors.surface },
        hasClash && { backgroundColor: colors.warningTint },
        plan && styles.planned,
      ]}
    >
      <View
        style={[styles.number, isToday && { backgroundColor: colors.accent }]}
      >
        <Text
          {...CELL_TEXT}
          variant="label"
          color={isToday ? 'onAccent' : 'text'}
          tabular
        >
          {format.number(Number(date.slice(-2)))}
        </Text>
      </View>
      {hasClash && (
        <Text {...CELL_TEXT} variant="tiny" color="warning">
          {t('rota.lay.clash')}
        </Text>
      )}
      {entries.length > 0 && (
        <>
          <Row gap="xxs" style={styles.marks}>
            {entries.map(({ shift, job, isPlanned }) => (
              <ShiftMark
                key={shift.id}
                color={job?.color}
                isPlanned={isPlanned}
              />
            ))}
          </Row>
          <Text {...CELL_TEXT} variant="tiny">
            {t('units.hours', { hours })}
          </Text>
          {name !== undefined && (
            <Text {...CELL_TEXT} variant="tiny" color="muted">
              {name}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: 1 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 61,
    paddingTop: space.xxs,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  planned: { borderStyle: 'dashed' },
  number: { alignItems: 'center', minWidth: space.xl, borderRadius: radius.sm },
  marks: { maxWidth: '90%', paddingTop: 1 },
});
