import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, touch } from '@shiftworth/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface Props {
  label: string;
  /** What a screen reader says, where the label leans on what is around it. */
  spokenLabel?: string;
  onPress(): void;
  /** Makes the chip a toggle. */
  selected?: boolean;
  glyph?: Glyph;
  leading?: ReactNode;
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  selected,
  glyph,
  leading,
}: Props) {
  const colors = useColors();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={spokenLabel}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {glyph && <Icon glyph={glyph} size="sm" color={ink} />}
      {leading}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: touch.min / 2,
    borderWidth: 1,
  },
});
