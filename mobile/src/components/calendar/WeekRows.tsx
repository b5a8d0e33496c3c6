import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '@shiftworth/records';

/** Lays cells out seven to a row. Null leaves a gap. */
export function WeekRows({ cells }: { cells: ReactNode[] }) {
  const length = Math.ceil(cells.length / WEEKDAYS.length);
  return (
    <View>
      {Array.from({ length }, (_, week) => (
        <View key={week} style={styles.week}>
          {WEEKDAYS.map(column => (
            <View key={column} style={styles.column}>
              {cells[week * WEEKDAYS.length + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
