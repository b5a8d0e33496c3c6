import { StyleSheet } from 'react-native';
import type { Palette } from '@shiftworth/theme';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  glyph: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: keyof Palette;
  disabled?: boolean;
}

export function IconButton({ glyph, label, color, ...props }: Props) {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon glyph={glyph} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
