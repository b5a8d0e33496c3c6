import { StyleSheet } from 'react-native';
import { space } from '@shiftworth/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string;
  detail?: string;
}

const LONG_FIGURE = 10;
// Any larger, and an amount in the millions breaks between its digits.
const MAX_FIGURE_SCALE = 1.6;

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
      <Text
        variant={figure.length > LONG_FIGURE ? 'strong' : 'figure'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        tabular
      >
        {figure}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xxs, paddingVertical: space.md },
});
