import type { PayLine } from '../payLine';
import type { Work } from '../time/work';
import { fixedPay } from './fixedPay';
import { hourlyPay } from './hourlyPay';
import { perShiftPay } from './perShiftPay';

/** What a rate type pays by itself. Every other rule builds on this. */
export interface BasicPay {
  line: PayLine;
  /** The time at the shift's end that the line does not pay for. */
  uncoveredMs: number;
  /** What an hour is worth. */
  base: number;
}

const PAY_BY_RATE_TYPE = {
  hourly: hourlyPay,
  shift: perShiftPay,
  fixed: fixedPay,
};

export function basicPay(work: Work, otMs: number): BasicPay {
  return PAY_BY_RATE_TYPE[work.rules.rateType](work, otMs);
}
