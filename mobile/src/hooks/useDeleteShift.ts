import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import { useFormat } from '../providers/FormatProvider';
import { useRecordStore } from '../providers/StoreProvider';
import { deleteShift, saveShift } from '../store/shiftActions';
import { useToast } from '../ui';
import { useAttempt } from './useAttempt';

/** Deletes a shift and offers Undo. Rejects if the delete could not be saved. */
export function useDeleteShift(): (shift: Shift) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useRecordStore();
  const toast = useToast();
  const attempt = useAttempt();
  return useCallback(
    async shift => {
      await deleteShift(store, shift);
      toast({
        tone: 'info',
        message: t('shift.deleted', {
          day: format.day(localDateOf(shift.start, shift.zone)),
        }),
        action: {
          label: t('ui.undo'),
          onPress: () => attempt(() => saveShift(store, shift)),
        },
      });
    },
    [t, format, store, toast, attempt],
  );
}
