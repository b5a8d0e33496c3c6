import { useTranslation } from 'react-i18next';
import type { Totals } from '@shiftworth/pay';
import { useFormat } from '../providers/FormatProvider';
import { Readings } from './Readings';

type Hours = Pick<
  Totals,
  | 'workedMin'
  | 'breakMin'
  | 'paidBreakMin'
  | 'otMin'
  | 'nightMin'
  | 'leaveMin'
  | 'sickMin'
>;

/** Time worked, and each other kind of time where there is any. */
export function ShiftHours({ hours }: { hours: Hours }) {
  const { t } = useTranslation();
  const format = useFormat();
  const worked = { label: t('shift.worked'), minutes: hours.workedMin };
  const others = [
    { label: t('shift.breaks'), minutes: hours.breakMin },
    { label: t('shift.paidBreaks'), minutes: hours.paidBreakMin },
    { label: t('shift.overtime'), minutes: hours.otMin },
    { label: t('shift.nightTime'), minutes: hours.nightMin },
    { label: t('shift.types.leave'), minutes: hours.leaveMin },
    { label: t('shift.types.sick'), minutes: hours.sickMin },
  ].filter(({ minutes }) => minutes > 0);
  return (
    <Readings
      readings={[worked, ...others].map(({ label, minutes }) => ({
        label,
        figure: format.duration(minutes),
      }))}
    />
  );
}
