import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { iconSize, type Palette } from '@shiftworth/theme';
import { useColors } from './useColors';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: keyof Palette;
  size?: keyof typeof iconSize;
}

export function Icon({ glyph: Drawing, color = 'text', size = 'md' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={iconSize[size]} strokeWidth={1.9} />
    </View>
  );
}
