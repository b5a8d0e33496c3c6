import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadow, space, touch } from '@shiftworth/theme';
import type { BannerProps } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { TONES } from '../tones';
import { useAnnouncement } from '../useAnnouncement';
import { useColors } from '../useColors';

const SHOWN_FOR_MS = 5000;

interface Props extends BannerProps {
  onDone(): void;
}

export function Toast({ tone, message, action, onDone }: Props) {
  const colors = useColors();
  const { ink, glyph } = TONES[tone];
  const expire = useEffectEvent(onDone);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => expire(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Row
      gap="md"
      style={[
        styles.toast,
        { backgroundColor: colors.surface, borderColor: colors[ink] },
      ]}
    >
      <Icon glyph={glyph} color={ink} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          label={action.label}
          look="plain"
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: touch.field,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: space.md },
});
