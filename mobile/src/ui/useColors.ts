import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@shiftworth/theme';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
