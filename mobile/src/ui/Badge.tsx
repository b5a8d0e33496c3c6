import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useColors } from './useColors';

export function Badge({
  label,
  tone = 'info',
}: {
  label: string;
  tone?: Tone;
}) {
  const colors = useColors();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
});
