import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { JobFilterChips } from '../../components/filters/JobFilterChips';
import { useSlot } from '../../hooks/useSlot';
import { jobsSlot } from '../../store/slots';
import { Chip, Field, Row } from '../../ui';
import type { Selection } from './useSelection';

/** The jobs to export, and any filters that came along from History. */
export function FilterFields({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const jobs = useSlot(jobsSlot);
  const { jobIds, filters } = selection;
  // A saved view can name a job that has since been deleted.
  const hasChoice = jobs.length > 1 || jobIds.some(id => id !== jobs[0]?.id);
  return (
    <>
      {hasChoice && (
        <Field label={t('history.filter.jobs')}>
          <Row wrap>
            <Chip
              label={t('report.allJobs')}
              selected={jobIds.length === 0}
              onPress={selection.chooseAllJobs}
            />
            <JobFilterChips chosenIds={jobIds} onToggle={selection.toggleJob} />
          </Row>
        </Field>
      )}
      {filters.length > 0 && (
        <Field label={t('report.filters')}>
          <Row wrap>
            {filters.map(({ name, remove }) => (
              <Chip
                key={name}
                glyph={X}
                label={name}
                spokenLabel={t('history.filter.remove', { name })}
                onPress={remove}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
