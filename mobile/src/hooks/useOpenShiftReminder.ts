import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY } from '@shiftworth/pay';
import { useServices } from '../providers/ServicesProvider';
import { openShiftSlot } from '../store/slots';
import { useAttempt } from './useAttempt';
import { useSlot } from './useSlot';

/** A shift that is open for this long was probably forgotten. */
export const FORGOTTEN_AFTER_MS = DAY;

/** Keeps the phone's pending notification in step with the open shift. */
export function useOpenShiftReminder(): void {
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const attempt = useAttempt();
  const start = useSlot(openShiftSlot)?.start;

  useEffect(() => {
    attempt(async () => {
      if (start === undefined || start + FORGOTTEN_AFTER_MS <= clock.now()) {
        await reminders.replaceAll([]);
      } else if (await reminders.askPermission()) {
        await reminders.replaceAll([
          {
            id: 'open-shift',
            at: start + FORGOTTEN_AFTER_MS,
            title: t('today.reminder.title'),
            body: t('today.reminder.body'),
          },
        ]);
      }
    });
  }, [start, attempt, clock, reminders, t]);
}
