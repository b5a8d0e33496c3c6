import { HOUR } from '../calendar/units';
import type { PayLine } from '../payLine';
import type { Work } from '../time/work';
import { basicPay } from './basicPay';
import { isOrdinary } from './isOrdinary';
import { premiumPay } from './premiumPay';

/** What work earns whatever the shifts around it. */
export interface StraightPay {
  work: Work;
  /** Every hour paid once, before premiums. */
  amount: number;
  premiums: PayLine[];
}

export function straightPay(work: Work): StraightPay {
  const { line, uncoveredMs, base } = basicPay(work, 0);
  return {
    work,
    amount: line.amount + (uncoveredMs * base) / HOUR,
    premiums: isOrdinary(work) ? premiumPay(work, base) : [],
  };
}
