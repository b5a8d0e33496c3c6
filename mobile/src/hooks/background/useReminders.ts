import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import { jobOf } from '@shiftworth/records';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import type { Reminder } from '../../services/reminders';
import { mayRemind } from '../../store/mayRemind';
import { dueReminders } from '../../store/planned/dueReminders';
import { reminderChoicesSlot } from '../../store/planned/plannedSlots';
import { openShiftSlot } from '../../store/slots';
import { useCurrentJobs } from '../useActiveJob';
import { useAttempt } from '../useAttempt';
import { useToday } from '../useNow';
import { usePlannedShifts } from '../usePlannedShifts';
import { useShiftTitle } from '../useShiftTitle';
import { useSlot } from '../useSlot';

const DAYS_AHEAD = 90;

/** Keeps the phone's pending notifications in step with the open shift and the rota. */
export function useReminders(): void {
  const { reminders } = useServices();
  const store = useRecordStore();
  const attempt = useAttempt();
  const wanted = useWantedReminders();
  // Read after the permission question, which can stay open while things change.
  const latest = useEffectEvent(() => wanted ?? []);
  // The list is new at each draw, so its text is what shows a change.
  const fingerprint = wanted && JSON.stringify(wanted);

  useEffect(() => {
    if (fingerprint === undefined) {
      return;
    }
    attempt(async () => {
      const needsPermission = latest().length > 0;
      if (!needsPermission || (await mayRemind(store, reminders))) {
        await reminders.replaceAll(latest());
      }
    });
  }, [fingerprint, attempt, store, reminders]);
}

/** Undefined while the rota is being read. */
function useWantedReminders(): Reminder[] | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const titleOf = useShiftTitle();
  const today = useToday();
  const openShift = useSlot(openShiftSlot);
  const choices = useSlot(reminderChoicesSlot);
  const jobs = useCurrentJobs();
  const { data } = usePlannedShifts({
    from: addDays(today, -2),
    to: addDays(today, DAYS_AHEAD),
  });
  if (!data) {
    return undefined;
  }
  const planned = data.filter(({ jobId }) => jobOf(jobs, jobId));
  const due = dueReminders(openShift, planned, choices, clock.now());
  return due.map(({ kind, at, shift }) => ({
    id: `${kind}-${shift.id}`,
    at,
    title: t(`planned.notifications.${kind}.title`),
    body: t(`planned.notifications.${kind}.body`, {
      shift: titleOf(shift),
      times: format.shiftTimes(shift),
    }),
  }));
}
