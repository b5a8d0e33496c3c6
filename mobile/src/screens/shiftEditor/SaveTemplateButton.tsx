import { useState } from 'react';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { FinishedShift } from '@shiftworth/records';
import { templateFromShift } from '@shiftworth/reports';
import { useRecordStore } from '../../providers/StoreProvider';
import { saveTemplates } from '../../store/rota/rotaActions';
import { Button, useToast } from '../../ui';
import { NameDialog } from '../../components/NameDialog';

export function SaveTemplateButton({ shift }: { shift: FinishedShift }) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const toast = useToast();
  const [naming, setNaming] = useState(false);

  async function save(name: string) {
    await saveTemplates(store, [
      { ...templateFromShift(shift), id: newId(), name },
    ]);
    toast({ tone: 'success', message: t('rota.templates.saved', { name }) });
  }

  return (
    <>
      <Button
        look="plain"
        glyph={BookmarkPlus}
        label={t('rota.templates.fromShift')}
        onPress={() => setNaming(true)}
      />
      {naming && (
        <NameDialog
          title={t('rota.templates.fromShift')}
          label={t('rota.templates.name')}
          placeholder={t('rota.starters.early')}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
