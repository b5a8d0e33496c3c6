import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { textStyles, type Palette, type TextVariant } from '@shiftworth/theme';
import { useColors } from './useColors';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  centered?: boolean;
  /** Digits of one width, so that a running figure holds still and columns line up. */
  tabular?: boolean;
}

// Text that is already large grows less, as the system's own titles do.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  hero: 1,
  title: 1.3,
  figure: 1.6,
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      {...props}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
