import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@shiftworth/theme';
import { useLargeText } from './useLargeText';

interface Props {
  children: ReactNode;
  /** For content that is too wide at any text size. */
  stacked?: boolean;
}

/** Equal columns, which stack when the text is large. */
export function SideBySide({ children, stacked }: Props) {
  const fits = !useLargeText() && !stacked;
  return (
    <View style={[styles.group, fits && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={fits && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
