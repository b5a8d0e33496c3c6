import { hourlyLine } from '../payLine';
import type { Work } from '../time/work';
import type { BasicPay } from './basicPay';

export function hourlyPay({ rate, paidMs }: Work, otMs: number): BasicPay {
  const line = hourlyLine('regular', paidMs - otMs, rate);
  return { line, uncoveredMs: otMs, base: rate };
}
