import { hourlyLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';

export function hourlyPay(work: Work, otMs: number): PayLine[] {
  const { rate, workedMs, nightMs } = work;
  const { otMultiplier, nightMultiplier } = work.rules;
  const premiumMs = nightMultiplier > 1 ? nightMs : 0;
  const premium = rate * (nightMultiplier - 1);
  return [
    hourlyLine('regular', workedMs - otMs, rate),
    hourlyLine('overtime', otMs, rate * otMultiplier, otMultiplier),
    hourlyLine('night', premiumMs, premium, nightMultiplier),
  ];
}
