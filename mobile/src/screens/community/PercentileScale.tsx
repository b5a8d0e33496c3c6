import { StyleSheet, View } from 'react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { radius, space } from '@shiftworth/theme';
import { Column, Hint, Icon, Row, useColors } from '../../ui';

const MARKER_SIZE = 32;
const LABELS = ['lowest', 'middle', 'highest'] as const;

/** The group in a line, with the user's place on it. The sentence beside it says the same. */
export function PercentileScale({ percentile }: { percentile: number }) {
  const { t } = useTranslation();
  const { accent, fill } = useColors();
  const below = { flex: percentile, backgroundColor: accent };
  const above = { flex: 100 - percentile, backgroundColor: fill };
  return (
    <Column gap="xs" aria-hidden>
      <Row gap="xxs">
        <View style={[styles.track, below]} />
        <View style={[styles.marker, { backgroundColor: accent }]}>
          <Icon glyph={UserRound} size="sm" color="onAccent" />
        </View>
        <View style={[styles.track, above]} />
      </Row>
      <Row spread>
        {LABELS.map(label => (
          <Hint key={label}>{t(`community.scale.${label}`)}</Hint>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.pill },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
