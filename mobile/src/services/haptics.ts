import { trigger } from 'react-native-haptic-feedback';

export type Feel = 'tap' | 'select' | 'success' | 'error';

export interface Haptics {
  play(feel: Feel): void;
}

const EFFECTS = {
  tap: 'impactLight',
  select: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const deviceHaptics: Haptics = { play: feel => trigger(EFFECTS[feel]) };
