import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gutter, space } from '@shiftworth/theme';

/** One line of chips, which scrolls from edge to edge of the screen. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  chips: { gap: space.sm, paddingHorizontal: gutter },
});
