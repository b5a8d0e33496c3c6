import type { Verdict } from '@shiftworth/reports';
import type { Tone } from '../../ui/tones';

export const VERDICT_TONES: Record<Verdict['status'], Tone> = {
  matches: 'success',
  short: 'danger',
  settled: 'success',
  extra: 'info',
};
