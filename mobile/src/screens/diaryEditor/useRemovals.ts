import { useTranslation } from 'react-i18next';
import type { Attachment } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import type { EntryEditor } from '../../store/diary/entryEditor';
import { useConfirm } from '../../ui';

/** Erased files cannot be brought back, so both of these ask first. */
export function useRemovals(editor: EntryEditor, leave: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function removeAttachment(attachment: Attachment) {
    const agreed = await confirm({
      title: t(`diary.editor.removeTitle.${attachment.kind}`),
      confirmLabel: t('diary.editor.remove'),
      danger: true,
    });
    if (agreed) {
      await editor.detach(attachment);
    }
  }

  async function deleteEntry() {
    const agreed = await confirm({
      title: t('diary.editor.deleteTitle'),
      message: t('diary.editor.deleteMessage'),
      confirmLabel: t('ui.delete'),
      danger: true,
    });
    if (agreed) {
      await attempt(() => editor.deleteEntry().then(leave));
    }
  }

  return { removeAttachment, deleteEntry };
}
