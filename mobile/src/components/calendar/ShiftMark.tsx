import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';

interface Props {
  color: string | undefined;
  isPlanned: boolean;
}

/** Solid once worked, and hollow while planned. */
export function ShiftMark({ color, isPlanned }: Props) {
  return (
    <View
      style={[
        styles.mark,
        { borderColor: color },
        !isPlanned && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    flexShrink: 1,
    width: space.xl,
    height: 6,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
