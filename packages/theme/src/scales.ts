export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

/** Between the screen's edge and its content. */
export const gutter = 20;

export const radius = {
  sm: 8,
  md: 12,
  control: 16,
  card: 20,
  pill: 999,
} as const;

export const touch = { min: 44, field: 48, hero: 72 } as const;

export const iconSize = { sm: 18, md: 22, lg: 32 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const layer = { overlay: 1, toast: 2 } as const;

export const shadow = {
  card: '0 4px 12px rgba(15, 23, 42, 0.05)',
  floating: '0 8px 20px rgba(15, 23, 42, 0.14)',
} as const;

export const motion = {
  fadeMs: 160,
  pulseMs: 1800,
  pressSpring: { damping: 20, stiffness: 280, mass: 0.7 },
} as const;
