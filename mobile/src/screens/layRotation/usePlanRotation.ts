import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Rotation, Shift } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import { planRotation, undoRotation } from '../../store/rota/planningActions';
import { useToast } from '../../ui';

/** Plans the shifts, leaves the screen and offers Undo. */
export function usePlanRotation(before: Rotation) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useRecordStore();
  const toast = useToast();
  const attempt = useAttempt();
  return async (laid: Rotation, shifts: Shift[]) => {
    await planRotation(store, laid, shifts);
    navigation.goBack();
    toast({
      tone: 'success',
      message: t('rota.lay.done', { count: shifts.length }),
      action: {
        label: t('ui.undo'),
        onPress: () => attempt(() => undoRotation(store, before, shifts)),
      },
    });
  };
}
