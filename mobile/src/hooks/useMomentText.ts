import { useTranslation } from 'react-i18next';
import { localDateOf } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { useFormat } from '../providers/FormatProvider';
import { useServices } from '../providers/ServicesProvider';

/** Writes "16 Mar 2026 at 09:00", in the phone's time zone. */
export function useMomentText(): (instant: Instant) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  return instant =>
    t('backup.moment', {
      date: format.dayAndYear(localDateOf(instant, clock.zone())),
      time: format.timeAt(instant, clock.zone()),
    });
}
