import { useState } from 'react';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SavedView } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { NameDialog } from '../../components/NameDialog';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { useTask } from '../../hooks/useTask';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  deleteView,
  renameView,
  savedViewsSlot,
} from '../../store/viewActions';
import {
  Column,
  IconButton,
  ListRow,
  Notice,
  Row,
  Sheet,
  useConfirm,
} from '../../ui';

interface Props {
  onOpen(view: SavedView): void;
  onClose(): void;
}

export function SavedViewsSheet({ onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const confirm = useConfirm();
  const task = useTask();
  const { data: views, error } = useLoadedSlot(savedViewsSlot);
  const [renaming, setRenaming] = useState<SavedView>();

  async function remove({ id, name }: SavedView) {
    const agreed = await confirm({
      title: t('history.views.deleteTitle', { name }),
      message: t('history.views.deleteMessage'),
      confirmLabel: t('ui.delete'),
      danger: true,
    });
    if (agreed) {
      await task.run(() => deleteView(store, id));
    }
  }

  if (renaming) {
    return (
      <NameDialog
        label={t('history.views.name')}
        placeholder={t('history.views.namePlaceholder')}
        title={t('history.views.renameTitle')}
        name={renaming.name}
        takenNames={views
          ?.filter(({ id }) => id !== renaming.id)
          .map(({ name }) => name)}
        onSave={name => renameView(store, renaming.id, name)}
        onClose={() => setRenaming(undefined)}
      />
    );
  }
  return (
    <Sheet title={t('history.views.title')} onClose={onClose}>
      <FailureBanner error={error ?? task.error} />
      {views?.length === 0 && (
        <Notice
          glyph={Bookmark}
          title={t('history.views.none')}
          message={t('history.views.noneHint')}
        />
      )}
      {views?.map(view => (
        <Row key={view.id} gap="xs">
          <Column grow>
            <ListRow
              glyph={Bookmark}
              title={view.name}
              onPress={() => {
                onOpen(view);
                onClose();
              }}
            />
          </Column>
          <IconButton
            glyph={Pencil}
            color="muted"
            label={t('history.views.rename', { name: view.name })}
            onPress={() => setRenaming(view)}
          />
          <IconButton
            glyph={Trash}
            color="danger"
            label={t('history.views.delete', { name: view.name })}
            onPress={() => remove(view)}
          />
        </Row>
      ))}
    </Sheet>
  );
}
