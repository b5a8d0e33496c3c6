import FileInput from 'lucide-react-native/icons/file-input';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { lastImportSlot } from '../../store/import/importSlots';
import { Button, ListCard, ListRow, Section, Text } from '../../ui';
import { ImportPage } from './ImportPage';
import { LastImportCard } from './LastImportCard';
import type { ImportFlow } from './useImportFlow';

export function StartPage({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { data: last, error } = useLoadedSlot(lastImportSlot);
  return (
    <ImportPage
      flow={flow}
      actions={
        <Button
          glyph={FileInput}
          label={t('importing.choose')}
          busy={flow.task.busy}
          onPress={flow.chooseFile}
        />
      }
    >
      <Text color="muted">{t('importing.intro')}</Text>
      <FailureBanner error={error} />
      {last && <LastImportCard last={last} />}
      <Section title={t('importing.files.title')}>
        <ListCard>
          <ListRow
            glyph={Timer}
            title={t('importing.files.apps')}
            detail={t('importing.files.appsHint')}
          />
          <ListRow
            glyph={Table}
            title={t('importing.files.sheet')}
            detail={t('importing.files.sheetHint')}
          />
          <ListRow
            glyph={ShieldCheck}
            title={t('importing.files.private')}
            detail={t('importing.files.privateHint')}
          />
        </ListCard>
      </Section>
    </ImportPage>
  );
}
