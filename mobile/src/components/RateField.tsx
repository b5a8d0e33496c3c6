import { useTranslation } from 'react-i18next';
import { choosableRates, type Job, type LocalDate } from '@shiftworth/records';
import { useIsPremium } from '../hooks/usePremium';
import { useFormat } from '../providers/FormatProvider';
import { SelectField } from '../ui';

interface Props {
  job: Job;
  date: LocalDate;
  /** The rate the shift was saved with, which it may keep whatever has changed since. */
  savedRateId?: string;
  value: string;
  onChange(rateId: string): void;
}

/** Draws nothing where there is no choice. */
export function RateField({ job, date, savedRateId, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const choosable = choosableRates(job, date, useIsPremium());
  const rates = job.rates.filter(
    rate => choosable.includes(rate) || rate.id === savedRateId,
  );
  // A restore can take the chosen rate away while this field is on screen.
  const isListed = rates.some(({ id }) => id === value);
  return (
    rates.length > 1 && (
      <SelectField
        label={t('shift.rate')}
        hint={isListed ? format.jobPay(job, date, value) : undefined}
        options={rates.map(({ id, label }) => ({
          value: id,
          label: label || t('shift.baseRate'),
        }))}
        value={value}
        onChange={onChange}
      />
    )
  );
}
