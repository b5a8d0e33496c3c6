import type { TFunction } from 'i18next';
import type { Wording } from '@shiftworth/reports';
import type { Format } from '../../i18n/format';
import type { DeviceLocale } from '../../services/locale';

export function createWording(
  { languageTag, uses24HourClock }: DeviceLocale,
  format: Format,
  t: TFunction,
): Wording {
  const decimal = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return {
    ...format,
    uses24HourClock,
    labels: t('report.labels', { returnObjects: true }),
    hours: hours => decimal.format(hours),
    typeName: type => t(`shift.types.${type}`),
    page: (page, pages) => t('report.page', { page, pages }),
  };
}
