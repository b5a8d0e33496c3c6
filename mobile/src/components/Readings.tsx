import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

interface Reading {
  label: string;
  figure: string;
}

const MOST_IN_A_ROW = 3;

/** A few small labelled figures in a row, or more of them in pairs. */
export function Readings({ readings }: { readings: Reading[] }) {
  return (
    <Row wrap gap="md">
      {readings.map(({ label, figure }) => (
        <Column
          key={label}
          gap="xxs"
          accessible
          aria-label={`${label}, ${figure}`}
          style={[
            styles.reading,
            readings.length > MOST_IN_A_ROW && styles.paired,
          ]}
        >
          <Text variant="heading" centered tabular>
            {figure}
          </Text>
          <Text variant="overline" color="muted" centered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1 },
  paired: { minWidth: '47%' },
});
