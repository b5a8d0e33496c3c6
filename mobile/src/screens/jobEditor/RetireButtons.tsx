import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useSlot } from '../../hooks/useSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import { deleteJob, setArchived } from '../../store/jobActions';
import { shiftIndexSlot } from '../../store/slots';
import { Button, SideBySide, useConfirm, useToast } from '../../ui';

export function RetireButtons({
  job,
  onDeleted,
}: {
  job: Job;
  onDeleted(): void;
}) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const confirm = useConfirm();
  const toast = useToast();
  const attempt = useAttempt();
  const count = useSlot(shiftIndexSlot).countByJob[job.id] ?? 0;

  async function toggleArchived() {
    await setArchived(store, job.id, !job.archived);
    toast({
      tone: 'success',
      message: t(job.archived ? 'jobs.unarchivedToast' : 'jobs.archivedToast'),
    });
  }

  async function confirmDelete() {
    const agreed = await confirm({
      title: t('jobs.deleteTitle', { name: job.name }),
      message: t('jobs.deleteMessage', { count }),
      confirmLabel: t('ui.delete'),
      danger: true,
    });
    if (agreed) {
      await deleteJob(store, job.id);
      onDeleted();
    }
  }

  return (
    <SideBySide>
      <Button
        look="soft"
        label={t(job.archived ? 'jobs.unarchive' : 'jobs.archive')}
        onPress={() => attempt(toggleArchived)}
      />
      <Button
        look="softDanger"
        label={t('jobs.delete')}
        onPress={() => attempt(confirmDelete)}
      />
    </SideBySide>
  );
}
