import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@shiftworth/theme';
import { useLargeText } from './useLargeText';

/** Equal columns, which stack when the text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const fits = !useLargeText();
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
