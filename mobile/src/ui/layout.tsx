import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@shiftworth/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'lg', grow, style, ...props }: ColumnProps) {
  return (
    <View
      {...props}
      style={[{ gap: space[gap] }, grow && styles.grow, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and the last child to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
