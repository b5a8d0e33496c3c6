import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { jobOf, SHIFT_TYPES, type Template } from '@shiftworth/records';
import { plannedRateId } from '@shiftworth/reports';
import { RateField } from '../../components/RateField';
import { useCurrentJobs } from '../../hooks/useActiveJob';
import { useField } from '../../hooks/useField';
import { useToday } from '../../hooks/useNow';
import { useIsPremium } from '../../hooks/usePremium';
import { SelectField } from '../../ui';

/** The job, the rate and the shift type. */
export function TemplateTerms() {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const jobs = useCurrentJobs();
  const { control } = useFormContext<Template>();
  const jobId = useField(control, 'jobId');
  const rateId = useField(control, 'rateId');
  const job = jobOf(jobs, jobId.value);

  function changeJob(chosenId: string) {
    const chosen = jobOf(jobs, chosenId);
    if (chosen && chosen !== job) {
      jobId.onChange(chosen.id);
      rateId.onChange(chosen.defaultRateId);
    }
  }

  return (
    <>
      {jobs.length > 1 && (
        <SelectField
          label={t('editor.job')}
          options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          value={jobId.value}
          onChange={changeJob}
        />
      )}
      {job && (
        <RateField
          job={job}
          date={today}
          value={plannedRateId(job, rateId.value, today, isPremium)}
          onChange={rateId.onChange}
        />
      )}
      <SelectField
        {...useField(control, 'type')}
        label={t('shift.type')}
        options={SHIFT_TYPES.map(value => ({
          value,
          label: t(`shift.types.${value}`),
        }))}
      />
    </>
  );
}
