import type { Reminder, Reminders } from '../../mobile/src/services/reminders';

interface RecordedReminders extends Reminders {
  pending: Reminder[];
  /** The answer to the system's permission question. */
  allowed: boolean;
  timesAsked: number;
}

export function createRecordedReminders(): RecordedReminders {
  const reminders: RecordedReminders = {
    pending: [],
    allowed: true,
    timesAsked: 0,
    isAllowed: async () => reminders.timesAsked > 0 && reminders.allowed,
    async askPermission() {
      reminders.timesAsked++;
      return reminders.allowed;
    },
    async replaceAll(pending) {
      reminders.pending = pending;
    },
  };
  return reminders;
}
