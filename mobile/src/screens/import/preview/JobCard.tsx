import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PreviewJob } from '@shiftworth/import';
import { useField } from '../../../hooks/useField';
import { useSlot } from '../../../hooks/useSlot';
import { useFormat } from '../../../providers/FormatProvider';
import { jobsSlot } from '../../../store/slots';
import {
  Card,
  Dot,
  Hint,
  ListRow,
  NumberField,
  SelectField,
  TextField,
} from '../../../ui';
import { formKeyOf, type NewJobsForm } from './newJobsForm';

interface FieldsProps {
  entry: PreviewJob;
  control: Control<NewJobsForm>;
}

interface Props extends FieldsProps {
  /** With a job's id, or 'new'. */
  onChoose(choice: string): void;
}

/** One of the file's jobs, and where its shifts will go. */
export function JobCard({ onChoose, ...fields }: Props) {
  const { t } = useTranslation();
  const { fileName, job, isNew, shiftCount } = fields.entry;
  const existing = useSlot(jobsSlot).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Card>
      <ListRow
        leading={<Dot color={job.color} />}
        title={fileName || t('importing.jobs.unnamed')}
        detail={t('importing.jobs.shifts', { count: shiftCount })}
      />
      {existing.length > 0 && (
        <SelectField
          label={t('importing.jobs.addTo')}
          hint={isNew ? undefined : t('importing.jobs.ownRate')}
          options={[
            ...existing,
            { value: 'new', label: t('importing.jobs.new') },
          ]}
          value={isNew ? 'new' : job.id}
          onChange={onChoose}
        />
      )}
      {isNew && <NewJobFields {...fields} />}
    </Card>
  );
}

function NewJobFields({ entry, control }: FieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useField(control, `${formKeyOf(entry)}.name`);
  const rate = useField(control, `${formKeyOf(entry)}.rate`);
  const amounts = [
    ...new Set(
      entry.job.rates.flatMap(each => each.amounts.map(({ amount }) => amount)),
    ),
  ];
  return (
    <>
      <TextField
        {...name}
        label={t('job.name')}
        placeholder={t('job.namePlaceholder')}
        autoCapitalize="words"
      />
      {entry.hasRate ? (
        <Hint>
          {t('importing.jobs.fileRate', {
            count: amounts.length,
            lowest: format.rate(Math.min(...amounts)),
            highest: format.rate(Math.max(...amounts)),
          })}
        </Hint>
      ) : (
        <NumberField
          {...rate}
          label={t('job.amount.hourly')}
          hint={t('importing.jobs.noRate')}
          unit={format.currency}
        />
      )}
    </>
  );
}
