import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { radius, space, textStyles } from '@shiftworth/theme';
import { Row, useColors } from '../../ui';

export function PinDots({
  filled,
  length,
}: {
  filled: number;
  length: number;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const full = { backgroundColor: colors.accent, borderColor: colors.accent };
  const empty = { borderColor: colors.outline };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('lock.entered', { count: filled })}
      gap="lg"
      style={styles.dots}
    >
      {Array.from({ length }, (_, place) => (
        <View key={place} style={[styles.dot, place < filled ? full : empty]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { height: textStyles.figure.lineHeight },
  dot: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
