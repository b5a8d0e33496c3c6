import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { useColors } from './useColors';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Meter({ label, share }: Props) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.pill },
});
