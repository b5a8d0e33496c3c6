import { isAbsence } from '@shiftworth/records';
import { hourlyLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';
import { basicPay } from './basicPay';

/** Leave and sickness earn their hours at the base. Null for any other shift. */
export function absencePay(work: Work): PayLine | null {
  const { type } = work.shift;
  return isAbsence(type)
    ? hourlyLine(type, work.paidMs, basicPay(work, 0).base)
    : null;
}
