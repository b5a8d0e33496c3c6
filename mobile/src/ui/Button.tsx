import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, radius, space, touch, type Palette } from '@shiftworth/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  soft: { ground: 'accentTint', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  pause: { ground: 'pause', ink: 'onPause' },
  danger: { ground: 'danger', ink: 'onDanger' },
  softDanger: { ground: 'dangerTint', ink: 'danger' },
} satisfies Record<
  string,
  { ground: keyof Palette | null; ink: keyof Palette }
>;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  /** The one large action of a screen. */
  hero?: boolean;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  hero,
  glyph,
  busy,
  disabled,
}: Props) {
  const colors = useColors();
  const scale = useSharedValue(1);
  const { ground, ink } = LOOKS[look];
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        feel="tap"
        onPress={onPress}
        onPressIn={() => scale.set(withSpring(0.97, motion.pressSpring))}
        onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
        style={[
          styles.button,
          hero && styles.hero,
          ground && { backgroundColor: colors[ground] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {glyph && !busy && (
          <Icon glyph={glyph} color={ink} size={hero ? 'md' : 'sm'} />
        )}
        <Text variant={hero ? 'figure' : 'strong'} color={ink} centered>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: touch.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  hero: { minHeight: touch.hero, borderRadius: radius.pill },
});
