import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dateOfShift } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import { useFormat } from '../providers/FormatProvider';
import { useRecordStore } from '../providers/StoreProvider';
import { planShifts, removePlanned } from '../store/planned/plannedActions';
import { deleteShift, saveShift } from '../store/shiftActions';
import { useToast } from '../ui';
import { useAttempt } from './useAttempt';

/** Deletes a worked or `planned` shift and offers Undo. Rejects if the delete could not be saved. */
export function useDeleteShift(
  planned = false,
): (shift: Shift) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useRecordStore();
  const toast = useToast();
  const attempt = useAttempt();
  return useCallback(
    async shift => {
      await (planned
        ? removePlanned(store, [shift])
        : deleteShift(store, shift));
      const undo = () =>
        planned ? planShifts(store, [shift]) : saveShift(store, shift);
      toast({
        tone: 'info',
        message: t('shift.deleted', {
          day: format.day(dateOfShift(shift)),
        }),
        action: {
          label: t('ui.undo'),
          onPress: () => attempt(undo),
        },
      });
    },
    [planned, t, format, store, toast, attempt],
  );
}
