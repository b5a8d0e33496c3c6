import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@shiftworth/pay';
import { FailureBanner } from '../../components/FailureBanner';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import type { LastImport } from '../../store/import/importSlots';
import { findImported, undoImport } from '../../store/import/undoImport';
import { Button, Card, ListRow, Section, useConfirm, useToast } from '../../ui';

export function LastImportCard({ last }: { last: LastImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const store = useRecordStore();
  const confirm = useConfirm();
  const toast = useToast();
  const undoing = useTask();

  async function undo() {
    const { shifts, jobs } = await findImported(store.disk, last);
    if (shifts.length + jobs.length === 0) {
      toast({ tone: 'info', message: t('importing.undo.nothingLeft') });
      return;
    }
    const isSure = await confirm({
      title: t('importing.undo.question', { count: shifts.length }),
      message: t('importing.undo.message', { count: jobs.length }),
      confirmLabel: t('importing.undo.confirm'),
      danger: true,
    });
    if (isSure) {
      await undoImport(store, last);
      toast({ tone: 'success', message: t('importing.undo.done') });
    }
  }

  return (
    <Section title={t('importing.undo.title')}>
      <Card>
        <ListRow
          glyph={FileCheck}
          title={last.fileName}
          detail={t('importing.undo.summary', {
            count: last.shiftCount,
            date: format.date(localDateOf(last.importedAt, store.clock.zone())),
          })}
        />
        <FailureBanner error={undoing.error} />
        <Button
          look="soft"
          label={t('importing.openHistory')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'History' }, { pop: true })
          }
        />
        <Button
          look="plain"
          label={t('importing.undo.action')}
          busy={undoing.busy}
          onPress={() => undoing.run(undo)}
        />
      </Card>
    </Section>
  );
}
