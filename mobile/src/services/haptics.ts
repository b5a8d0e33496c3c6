export type Feel = 'tap' | 'select' | 'success' | 'error';

export interface Haptics {
  play(feel: Feel): void;
}
