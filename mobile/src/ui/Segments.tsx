import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

export interface Option<T> {
  value: T;
  label: string;
}

export interface SegmentsProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<T>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.accent },
            ]}
          >
            <Text
              variant="label"
              color={chosen ? 'onAccent' : 'muted'}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.md + space.xxs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
