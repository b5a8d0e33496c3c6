const light = {
  page: '#F6F8FC',
  surface: '#FFFFFF',
  fill: '#E9EDF5',
  text: '#0F172A',
  muted: '#556178',
  border: '#E1E7F0',
  /** The edge of a control, which must stand out 3:1. */
  outline: '#7C889E',
  scrim: 'rgba(15, 23, 42, 0.45)',
  accent: '#1D4ED8',
  onAccent: '#FFFFFF',
  accentTint: '#E4ECFF',
  success: '#046C4E',
  successTint: '#D9F7E8',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FEE7E7',
  pause: '#FBBF24',
  onPause: '#0F172A',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0A1020',
  surface: '#141C30',
  fill: '#202B45',
  text: '#EAF0FB',
  muted: '#A0AEC8',
  border: '#25314D',
  outline: '#6C7B9B',
  scrim: 'rgba(0, 0, 0, 0.6)',
  accent: '#8FB4FF',
  onAccent: '#0A1020',
  accentTint: '#1B2C55',
  success: '#6EE7B7',
  successTint: '#10352F',
  warning: '#FCD34D',
  warningTint: '#3A2F17',
  danger: '#FCA5A5',
  onDanger: '#2A0A0A',
  dangerTint: '#3F1D28',
  pause: '#FBBF24',
  onPause: '#0F172A',
};

export const palettes = { light, dark };

/** Each stands out 3:1 on the light and the dark surface. */
export const jobColors = {
  blue: '#3B76F0',
  green: '#0E9568',
  orange: '#E0600F',
  purple: '#9560F0',
  pink: '#DB3F8D',
  teal: '#0B8FA8',
  red: '#E5484D',
} as const;
