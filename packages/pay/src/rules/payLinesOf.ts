import type { PayLine } from '../payLine';
import { absencePay } from './absencePay';
import type { AverageOf } from './averageBase';
import { basicPay } from './basicPay';
import { dutyPay } from './dutyPay';
import { extrasPay } from './extrasPay';
import type { Overtime } from './overtime';
import { overtimePay } from './overtimePay';
import type { StraightPay } from './straightPay';

export function payLinesOf(
  { work, premiums }: StraightPay,
  overtime: Overtime,
  averageOf: AverageOf,
): PayLine[] {
  const basic = basicPay(work, overtime.otMs);
  const mainLine = absencePay(work) ?? dutyPay(work) ?? basic.line;
  const overtimeLines =
    overtime.otMs > 0
      ? overtimePay(work.rules, overtime, basic, averageOf(work))
      : [];
  return [mainLine]
    .concat(overtimeLines, premiums, extrasPay(work))
    .filter(applies);
}

/** A flat amount is due from the first moment. A rate needs some time. */
function applies({ rate, minutes }: PayLine): boolean {
  return rate === null || minutes > 0;
}
