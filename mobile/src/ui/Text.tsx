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

/** The room inside a card on a small phone, and a digit's share of the font size. */
const NARROWEST_LINE = 256;
const DIGIT_WIDTH = 0.58;

/** A long amount cannot wrap, so it grows only for as long as it fits its line. */
function scaleThatFits(figure: string, variant: TextVariant): number {
  const longest = Math.max(...figure.split(' ').map(word => word.length));
  const width = longest * DIGIT_WIDTH * textStyles[variant].fontSize;
  return Math.max(1, NARROWEST_LINE / width);
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const fittingScale =
    tabular && typeof props.children === 'string'
      ? scaleThatFits(props.children, variant)
      : Infinity;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_SCALE[variant] ?? 2, fittingScale)}
      // Unlike a View, React Native's Text does not read `aria-live`.
      accessibilityLiveRegion={
        props['aria-live'] === 'polite' ? 'polite' : undefined
      }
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
