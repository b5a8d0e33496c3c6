import { StyleSheet, View } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  LONGEST_CYCLE_DAYS,
  type Rotation,
  type Template,
} from '@shiftworth/records';
import { radius, space } from '@shiftworth/theme';
import { CELL_TEXT } from '../../components/calendar/DayCell';
import { WeekRows } from '../../components/calendar/WeekRows';
import { Column, IconButton, Row, Text, Touchable, useColors } from '../../ui';

interface Props {
  days: Rotation['days'];
  templates: Template[];
  pickedId: string | null;
  onChange(days: Rotation['days']): void;
}

export function CycleGrid({ days, templates, pickedId, onChange }: Props) {
  const { t } = useTranslation();

  function toggle(tapped: number) {
    const next = days[tapped] === pickedId ? null : pickedId;
    onChange(days.map((day, index) => (index === tapped ? next : day)));
  }

  return (
    <Column gap="xs">
      <Row gap="xxs">
        <Column grow>
          <Text aria-live="polite" variant="heading">
            {t('rota.cycle.length', { count: days.length })}
          </Text>
        </Column>
        <IconButton
          glyph={Minus}
          label={t('rota.cycle.shorter')}
          disabled={days.length === 1}
          onPress={() => onChange(days.slice(0, -1))}
        />
        <IconButton
          glyph={Plus}
          label={t('rota.cycle.longer')}
          disabled={days.length === LONGEST_CYCLE_DAYS}
          onPress={() => onChange([...days, null])}
        />
      </Row>
      <WeekRows
        cells={days.map((day, index) => (
          <CycleDay
            key={index}
            number={index + 1}
            template={templates.find(({ id }) => id === day)}
            onPress={() => toggle(index)}
          />
        ))}
      />
    </Column>
  );
}

interface DayProps {
  number: number;
  template: Template | undefined;
  onPress(): void;
}

function CycleDay({ number, template, onPress }: DayProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = template?.name ?? t('ui.off');
  const ink = template ? 'onAccent' : 'muted';
  return (
    <Touchable
      aria-label={t('rota.cycle.day', { number, name })}
      onPress={onPress}
    >
      <View
        style={[
          styles.day,
          { backgroundColor: template ? colors.accent : colors.fill },
        ]}
      >
        <Text {...CELL_TEXT} variant="label" color={ink}>
          {number}
        </Text>
        <Text {...CELL_TEXT} variant="tiny" color={ink}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    margin: 1,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
});
