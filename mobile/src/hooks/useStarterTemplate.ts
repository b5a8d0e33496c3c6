import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { Job, Template } from '@shiftworth/records';
import type { StarterTemplate } from '@shiftworth/reports';

/** Makes a job's template from a starting point, named in the user's language. */
export function useStarterTemplate() {
  const { t } = useTranslation();
  return ({ key, ...times }: StarterTemplate, job: Job): Template => ({
    ...times,
    id: newId(),
    name: t(`rota.starters.${key}`),
    jobId: job.id,
    rateId: job.defaultRateId,
    breaks: [],
  });
}
