import type { PayLine } from '../payLine';
import type { Work } from '../time/work';
import { dutyPay } from './dutyPay';
import { fixedPay } from './fixedPay';
import { hourlyPay } from './hourlyPay';
import { perShiftPay } from './perShiftPay';

const PAY_BY_RATE_TYPE = {
  hourly: hourlyPay,
  shift: perShiftPay,
  fixed: fixedPay,
};

export function payLinesOf(work: Work, otMs: number): PayLine[] {
  const duty = dutyPay(work);
  const lines = duty
    ? [duty]
    : PAY_BY_RATE_TYPE[work.rules.rateType](work, otMs);
  return lines.filter(applies);
}

/** A flat amount is due from the first moment. A rate needs some time. */
function applies({ rate, minutes }: PayLine): boolean {
  return rate === null || minutes > 0;
}
