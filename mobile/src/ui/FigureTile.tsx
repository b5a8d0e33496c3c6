import { StyleSheet } from 'react-native';
import { space } from '@shiftworth/theme';
import { Card } from './Card';
import { Hint } from './Hint';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string;
  detail?: string;
}

const LONG_FIGURE = 10;

export function FigureTile({ label, figure, detail }: Props) {
  return (
    <Card
      accessible
      aria-label={[label, figure, detail].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant={figure.length > LONG_FIGURE ? 'strong' : 'figure'} tabular>
        {figure}
      </Text>
      {detail !== undefined && <Hint>{detail}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xxs, paddingVertical: space.md },
});
