import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import {
  changeDatesOf,
  withoutChangeOn,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { updateJob } from '../../store/jobActions';
import { IconButton, ListCard, ListRow, Section, useConfirm } from '../../ui';

/** When the job's terms changed, newest first. The newest can be removed, to fix a wrong date. */
export function PayChanges({
  job,
  onRemoved,
}: {
  job: Job;
  onRemoved(job: Job): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useRecordStore();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const dates = changeDatesOf(job).reverse();
  const oldest = dates.at(-1);

  async function remove(date: LocalDate) {
    const agreed = await confirm({
      title: t('jobs.changes.removeTitle', { date: format.date(date) }),
      message: t('jobs.changes.removeMessage'),
      confirmLabel: t('jobs.changes.removeConfirm'),
      danger: true,
    });
    if (agreed) {
      const without = withoutChangeOn(job, date);
      await updateJob(store, job.id, () => without);
      onRemoved(without);
    }
  }

  function termsFrom(date: LocalDate) {
    const pay = format.jobPay(job, date);
    const changesRules = job.rules.some(({ from }) => from === date);
    return changesRules ? t('jobs.changes.withRules', { pay }) : pay;
  }

  if (oldest === undefined) {
    return null;
  }
  return (
    <Section title={t('jobs.changes.title')}>
      <ListCard>
        {dates.map((date, index) => (
          <ListRow
            key={date}
            title={t('jobs.changes.from', { date: format.date(date) })}
            detail={termsFrom(date)}
            trailing={
              index === 0 && (
                <IconButton
                  glyph={Trash}
                  color="muted"
                  label={t('jobs.changes.remove')}
                  onPress={() => attempt(() => remove(date))}
                />
              )
            }
          />
        ))}
        <ListRow
          title={t('jobs.changes.before')}
          detail={format.jobPay(job, addDays(oldest, -1))}
        />
      </ListCard>
    </Section>
  );
}
