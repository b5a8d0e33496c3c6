import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

export interface Reading {
  label: string;
  figure: string;
}

/** A few small labelled figures in a row. */
export function Readings({ readings }: { readings: Reading[] }) {
  return (
    <Row wrap gap="md">
      {readings.map(({ label, figure }) => (
        <Column
          key={label}
          gap="xxs"
          accessible
          aria-label={`${label}, ${figure}`}
          style={styles.reading}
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

const styles = StyleSheet.create({ reading: { flexGrow: 1 } });
