import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Preview } from '@shiftworth/import';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSettings } from '../../../hooks/useSettings';
import type { AppRoutes } from '../../../navigation/routes';
import { useRecordStore } from '../../../providers/StoreProvider';
import type { Reading } from '../../../store/import/readImport';
import { saveImport } from '../../../store/import/saveImport';
import { useToast } from '../../../ui';
import type { ImportFlow } from '../useImportFlow';
import { blankNewJobsForm, newJobsFrom, newJobsSchema } from './newJobsForm';

/** What a file cannot say, such as a rate or the currency, and the save that needs it. */
export function usePreviewForm(flow: ImportFlow, reading: Reading<Preview>) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const toast = useToast();
  const settings = useSettings();
  const { params } = useRoute<RouteProp<AppRoutes, 'Import'>>();
  const [currency, setCurrency] = useState(
    params.currency ?? settings.currency,
  );
  const { jobs } = reading.outcome;
  const form = useSchemaForm(newJobsSchema(jobs), blankNewJobsForm(jobs));

  const save = form.handleSubmit(typed =>
    flow.task.run(async () => {
      await saveImport(store, reading, newJobsFrom(jobs, typed), {
        ...settings,
        currency,
      });
      toast({
        tone: 'success',
        message: t('importing.done', { count: reading.outcome.shifts.length }),
      });
      flow.finish();
    }),
  );

  return { control: form.control, currency, setCurrency, save };
}
