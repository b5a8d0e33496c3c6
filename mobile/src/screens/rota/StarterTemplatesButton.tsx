import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { STARTER_TEMPLATES } from '@shiftworth/reports';
import { TaskButton } from '../../components/TaskButton';
import { useStarterTemplate } from '../../hooks/useStarterTemplate';
import { useTask } from '../../hooks/useTask';
import { useRecordStore } from '../../providers/StoreProvider';
import { saveTemplates } from '../../store/rota/rotaActions';

export function StarterTemplatesButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const task = useTask();
  const fromStarter = useStarterTemplate();
  const add = () =>
    saveTemplates(
      store,
      STARTER_TEMPLATES.map(starter => fromStarter(starter, job)),
    );
  return (
    <TaskButton
      task={task}
      look="soft"
      label={t('rota.templates.addStarters')}
      onPress={() => task.run(add)}
    />
  );
}
