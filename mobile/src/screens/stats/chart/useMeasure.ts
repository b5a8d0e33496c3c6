import { useTranslation } from 'react-i18next';
import type { Totals } from '@shiftworth/pay';
import type { DateRange, LocalDate } from '@shiftworth/records';
import type { StatsUnit } from '@shiftworth/reports';
import { useFormat } from '../../../providers/FormatProvider';
import type { BarSize } from './Bars';

interface Measure {
  sizeOf(totals: Totals): BarSize;
  writeValue(value: number): string;
  writeTick(value: number): string;
  writePeriod(range: DateRange): string;
  writeLabel(firstDay: LocalDate): string;
}

/** What a chart shows and how it writes it: hours for weeks, pay for months. */
export function useMeasure(unit: StatsUnit): Measure {
  const { t } = useTranslation();
  const format = useFormat();

  function writeShort(amount: number) {
    if (amount >= 1e6) {
      return t('stats.chart.millions', { value: format.number(amount / 1e6) });
    }
    return amount >= 1e3
      ? t('stats.chart.thousands', { value: format.number(amount / 1e3) })
      : format.number(amount);
  }

  if (unit === 'week') {
    return {
      sizeOf: ({ workedMin, otMin }) => ({
        value: workedMin / 60,
        overtime: otMin / 60,
      }),
      writeValue: hours => format.duration(hours * 60),
      writeTick: hours => t('units.hours', { hours }),
      writePeriod: format.range,
      writeLabel: format.dayAndMonth,
    };
  }
  return {
    sizeOf: ({ pay, otPay }) => ({ value: pay, overtime: otPay }),
    writeValue: format.money,
    writeTick: writeShort,
    writePeriod: ({ from }) => format.month(from),
    writeLabel: format.shortMonth,
  };
}
