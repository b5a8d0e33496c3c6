import { useTranslation } from 'react-i18next';
import { GROUPINGS } from '@shiftworth/records';
import { Column, Segments } from '../../../ui';
import {
  PeriodHeading,
  type PeriodProps,
} from '../../../components/PeriodHeading';

/** Chooses how long a period is, and which one. */
export function PeriodStepper({ period, jobName }: PeriodProps) {
  const { t } = useTranslation();
  const units = GROUPINGS.filter(
    value => period.hasPayPeriods || value !== 'payPeriod',
  );
  return (
    <Column gap="sm">
      <Segments
        label={t('history.period.label')}
        options={units.map(value => ({
          value,
          label: t(`history.period.${value}.name`),
        }))}
        value={period.unit}
        onChange={period.setUnit}
      />
      <PeriodHeading period={period} jobName={jobName} />
    </Column>
  );
}
