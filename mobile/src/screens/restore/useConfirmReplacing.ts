import { useTranslation } from 'react-i18next';
import { useShiftCount } from '../../hooks/useShiftCount';
import { useSlot } from '../../hooks/useSlot';
import { openShiftSlot, settingsSlot } from '../../store/slots';
import { useConfirm } from '../../ui';

/** Asks before this phone's records give way to others, which hold `shiftCount` shifts. */
export function useConfirmReplacing() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isSetUp = useSlot(settingsSlot) !== null;
  const isClockedIn = useSlot(openShiftSlot) !== null;
  const onPhone = t('backup.shifts', { count: useShiftCount() });

  return (title: string, shiftCount: number) => {
    const incoming = t('backup.shifts', { count: shiftCount });
    const sentences = [
      t('backup.confirm.brings', { incoming }),
      isSetUp && t('backup.confirm.replaces', { onPhone }),
      isClockedIn && t('backup.confirm.runningShift'),
      isSetUp && t('backup.confirm.canUndo'),
    ];
    return confirm({
      title,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(
        isSetUp ? 'backup.confirm.replace' : 'backup.confirm.restore',
      ),
      danger: isSetUp,
    });
  };
}
