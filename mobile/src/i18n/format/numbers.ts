import { roundMoney } from '@shiftworth/pay';
import type { DeviceLocale } from '../../services/locale';
import { currencyOf } from '../currencies';

const RATE_DIGITS = 4;

export function numberFormats({ languageTag }: DeviceLocale, currency: string) {
  const { digits } = currencyOf(currency);
  const asMoney = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
  } as const;
  const money = new Intl.NumberFormat(languageTag, {
    ...asMoney,
    maximumFractionDigits: digits,
  });
  const rate = new Intl.NumberFormat(languageTag, {
    ...asMoney,
    maximumFractionDigits: RATE_DIGITS,
  });
  const plain = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 2,
  });
  const percent = new Intl.NumberFormat(languageTag, { style: 'percent' });
  return {
    currency,
    currencyDigits: digits,
    money: (amount: number) => money.format(roundMoney(amount, digits)),
    /** Keeps the extra decimals of a rate such as 13.125. */
    rate: (amount: number) => rate.format(amount),
    number: (value: number) => plain.format(value),
    /** 12% from 12. */
    percent: (value: number) => percent.format(value / 100),
  };
}
