import { textStyles } from '@shiftworth/theme';
import { useFormat } from '../providers/FormatProvider';
import { Column, Text } from '../ui';

const CHARACTERS_AT_FULL_SIZE = 8;

/** The one large amount of a screen. A long one shrinks to stay on its line. */
export function HeroAmount({
  label,
  amount,
}: {
  label: string;
  amount: number;
}) {
  const text = useFormat().money(amount);
  const fontSize =
    textStyles.hero.fontSize *
    Math.min(1, CHARACTERS_AT_FULL_SIZE / text.length);
  return (
    <Column gap="xxs" accessible aria-label={`${label}, ${text}`}>
      <Text variant="hero" centered tabular style={{ fontSize }}>
        {text}
      </Text>
      <Text variant="label" color="muted" centered>
        {label}
      </Text>
    </Column>
  );
}
