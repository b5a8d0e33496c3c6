import { useTranslation } from 'react-i18next';
import type { LocalDate, Shift, Template } from '@shiftworth/records';
import { shiftFromTemplate } from '@shiftworth/reports';
import { useAttempt } from '../../../hooks/useAttempt';
import { usePlanner } from '../../../hooks/usePlanner';
import { useRecordStore } from '../../../providers/StoreProvider';
import {
  planShifts,
  removePlanned,
} from '../../../store/planned/plannedActions';
import { togglePlanned } from '../../../store/rota/planningActions';
import { useConfirm, useToast } from '../../../ui';

export function usePlanning() {
  const { t } = useTranslation();
  const store = useRecordStore();
  const planner = usePlanner();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  function offerUndo(removed: Shift[]) {
    toast({
      tone: 'info',
      message: t('rota.clear.done', { count: removed.length }),
      action: {
        label: t('ui.undo'),
        onPress: () => attempt(() => planShifts(store, removed)),
      },
    });
  }

  return {
    toggle: (template: Template, date: LocalDate) =>
      attempt(async () => {
        const removed = await togglePlanned(
          store,
          shiftFromTemplate(template, date, planner),
        );
        // Another tap brings the shift back, but not its note.
        if (removed?.note) {
          offerUndo([removed]);
        }
      }),
    clear: (shifts: Shift[]) =>
      attempt(async () => {
        const agreed = await confirm({
          title: t('rota.clear.title', { count: shifts.length }),
          message: t('rota.clear.message'),
          confirmLabel: t('rota.clear.confirm'),
          danger: true,
        });
        if (agreed) {
          await removePlanned(store, shifts);
          offerUndo(shifts);
        }
      }),
  };
}
