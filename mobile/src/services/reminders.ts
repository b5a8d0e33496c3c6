import type { Instant } from '@shiftworth/records';

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Reminders {
  /** Shows the system's question if it is unanswered. Resolves to whether reminders may show. */
  askPermission(): Promise<boolean>;
  /** Makes these, all in the future, the only pending reminders. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}
