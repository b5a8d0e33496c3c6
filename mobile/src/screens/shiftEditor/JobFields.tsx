import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { jobOf, type Job, type Shift } from '@shiftworth/records';
import { RateField } from '../../components/RateField';
import { useField } from '../../hooks/useField';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { SelectField } from '../../ui';
import type { ShiftForm } from './form/shiftForm';

/** The job and the rate, each only where there is a choice. */
export function JobFields({ job, saved }: { job: Job; saved?: Shift }) {
  const { t } = useTranslation();
  const { control, setValue, watch } = useFormContext<ShiftForm>();
  const jobField = useField(control, 'jobId');
  const [date, rateId] = watch(['date', 'rateId']);
  const jobs = useSlot(jobsSlot).filter(
    ({ id, archived }) => !archived || id === saved?.jobId,
  );

  const changeRate = (id: string) =>
    setValue('rateId', id, { shouldDirty: true });

  function changeJob(jobId: string) {
    const chosen = jobOf(jobs, jobId);
    if (chosen && chosen !== job) {
      jobField.onChange(jobId);
      changeRate(saved?.jobId === jobId ? saved.rateId : chosen.defaultRateId);
    }
  }

  return (
    <>
      {jobs.length > 1 && (
        <SelectField
          label={t('editor.job')}
          options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          value={job.id}
          onChange={changeJob}
        />
      )}
      <RateField
        job={job}
        date={date}
        savedRateId={saved?.rateId}
        value={rateId}
        onChange={changeRate}
      />
    </>
  );
}
