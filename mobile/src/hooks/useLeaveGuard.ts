import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnsavedInput } from '../providers/UnsavedInputProvider';
import { useConfirm } from '../ui';

/**
 * Asks before unsaved input is left behind, by any way back. Returns a
 * function that leaves without asking, for after a save.
 */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  useUnsavedInput(hasUnsavedInput);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await confirm({
        title: t('ui.unsaved.title'),
        message: t('ui.unsaved.message'),
        confirmLabel: t('ui.unsaved.discard'),
        cancelLabel: t('ui.unsaved.keep'),
        danger: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
