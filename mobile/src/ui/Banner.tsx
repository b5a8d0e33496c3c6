import { StyleSheet } from 'react-native';
import { radius, space } from '@shiftworth/theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useColors';

export interface Action {
  label: string;
  onPress(): void;
}

export interface BannerProps {
  tone: Tone;
  message: string;
  action?: Action;
}

export function Banner({ tone, message, action }: BannerProps) {
  const colors = useColors();
  const { ink, ground, glyph } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <Icon glyph={glyph} color={ink} />
      <Column gap="xxs" grow>
        <Text role="alert" color={ink}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="strong" color={ink} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radius.control,
  },
  action: { justifyContent: 'center', marginBottom: -space.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
