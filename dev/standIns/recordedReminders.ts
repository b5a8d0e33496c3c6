import type { Reminder, Reminders } from '../../mobile/src/services/reminders';

interface RecordedReminders extends Reminders {
  pending: Reminder[];
  /** The answer to the system's permission question. */
  allowed: boolean;
  asked: boolean;
}

export function createRecordedReminders(): RecordedReminders {
  const reminders: RecordedReminders = {
    pending: [],
    allowed: true,
    asked: false,
    async askPermission() {
      reminders.asked = true;
      return reminders.allowed;
    },
    async replaceAll(pending) {
      reminders.pending = pending;
    },
  };
  return reminders;
}
