import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TONES = {
  info: { ink: 'accent', ground: 'accentTint', glyph: Info },
  success: { ink: 'success', ground: 'successTint', glyph: CircleCheck },
  warning: { ink: 'warning', ground: 'warningTint', glyph: TriangleAlert },
  danger: { ink: 'danger', ground: 'dangerTint', glyph: CircleAlert },
} as const;

export type Tone = keyof typeof TONES;
