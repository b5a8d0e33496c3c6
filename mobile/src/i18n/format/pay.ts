import type { TFunction } from 'i18next';
import type { PayLine } from '@shiftworth/pay';
import {
  inForce,
  rateAmountOn,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import type { numberFormats } from './numbers';

export function payFormats(
  { number, rate }: ReturnType<typeof numberFormats>,
  t: TFunction,
) {
  return {
    /** Night ×1.25 */
    lineName({
      kind,
      multiplier,
      name = t(`pay.lines.${kind}`),
    }: Pick<PayLine, 'kind' | 'multiplier' | 'name'>) {
      return multiplier === null
        ? name
        : t('pay.multiplied', { name, multiplier: number(multiplier) });
    },
    /** £20.00 an hour */
    jobPay(job: Job, date: LocalDate, rateId = job.defaultRateId) {
      const { rateType, fixedAmount, fixedPeriod } = inForce(job.rules, date);
      if (rateType === 'fixed') {
        return t(`pay.per.${fixedPeriod}`, { amount: rate(fixedAmount ?? 0) });
      }
      const amount = rate(rateAmountOn(job, rateId, date));
      return t(rateType === 'hourly' ? 'pay.per.hour' : 'pay.per.shift', {
        amount,
      });
    },
  };
}
