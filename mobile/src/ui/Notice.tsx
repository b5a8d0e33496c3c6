import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useColors } from './useColors';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  glyph?: Glyph;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where content would be, when there is none or it failed to load. */
export function Notice({
  title,
  message,
  tone = 'info',
  glyph,
  children,
}: Props) {
  const colors = useColors();
  const look = TONES[tone];
  return (
    <Column gap="md" style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: colors[look.ground] }]}>
        <Icon glyph={glyph ?? look.glyph} color={look.ink} size="lg" />
      </View>
      <Text role="heading" variant="figure" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.xl, paddingHorizontal: space.sm },
  message: { marginBottom: space.sm },
  disc: { alignSelf: 'center', padding: space.lg, borderRadius: radius.pill },
});
