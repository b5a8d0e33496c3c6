import { useTranslation } from 'react-i18next';
import type { Preview } from '@shiftworth/import';
import { CurrencyField } from '../../../components/CurrencyField';
import { useSlot } from '../../../hooks/useSlot';
import { FormatProvider } from '../../../providers/FormatProvider';
import type { Reading } from '../../../store/import/readImport';
import { settingsSlot } from '../../../store/slots';
import { Banner, Button, Section } from '../../../ui';
import { ImportPage } from '../ImportPage';
import type { ImportFlow } from '../useImportFlow';
import { ColumnsRow } from './ColumnsRow';
import { JobCard } from './JobCard';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRows } from './SkippedRows';
import { usePreviewForm } from './usePreviewForm';

interface Props {
  flow: ImportFlow;
  reading: Reading<Preview>;
}

/** More than this means that the wrong column was taken for the job. */
const MOST_JOBS = 100;

export function PreviewPage({ flow, reading }: Props) {
  const { t } = useTranslation();
  const isOnboarding = useSlot(settingsSlot) === null;
  const { control, currency, setCurrency, save } = usePreviewForm(
    flow,
    reading,
  );
  const { shifts, jobs, skipped, columns } = reading.outcome;
  const hasTooManyJobs = jobs.length > MOST_JOBS;
  // Rows that overlap one job's shifts may fit another.
  const jobsMatter =
    shifts.length > 0 || skipped.some(({ reason }) => reason === 'overlap');

  const actions =
    shifts.length === 0 ? (
      <Button label={t('ui.done')} onPress={flow.finish} />
    ) : (
      <Button
        label={t('importing.preview.save', { count: shifts.length })}
        busy={flow.task.busy}
        disabled={hasTooManyJobs}
        onPress={save}
      />
    );

  return (
    <FormatProvider currency={currency}>
      <ImportPage flow={flow} actions={actions}>
        <PreviewSummary reading={reading} />
        {isOnboarding && (
          <CurrencyField value={currency} onChange={setCurrency} />
        )}
        {hasTooManyJobs && (
          <Banner
            tone="warning"
            message={t('importing.jobs.tooMany', { jobs: jobs.length })}
          />
        )}
        {jobsMatter && !hasTooManyJobs && (
          <Section title={t('importing.jobs.title')}>
            {jobs.map(entry => (
              <JobCard
                key={entry.fileName}
                entry={entry}
                control={control}

                onChoose={choice =>
                  flow.answer({
                    jobs: { ...reading.answers.jobs, [entry.fileName]: choice },
                  })
                }
              />
            ))}
            {jobs.some(({ isNew }) => isNew) && (
              <Banner tone="info" message={t('importing.jobs.rulesOff')} />
            )}
          </Section>
        )}
        {skipped.length > 0 && <SkippedRows rows={skipped} />}
        <ColumnsRow flow={flow} columns={columns} />
      </ImportPage>
    </FormatProvider>
  );
}
