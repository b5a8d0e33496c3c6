import { z } from 'zod';
import {
  localDateSchema,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import type { Slot } from '../core/slot';
import { shiftListSlot } from '../slots';

// Planned shifts have keys of their own, so no total or export can count one by mistake.

/** The UTC days that hold a planned shift, in order. */
export const plannedDaysSlot: Slot<LocalDate[]> = {
  key: 'planned/days',
  schema: z.array(localDateSchema),
  empty: [],
  isBackedUp: true,
};

export function plannedDaySlot(day: LocalDate): Slot<Shift[]> {
  return shiftListSlot(`planned/${day}`);
}

const reminderChoicesSchema = z.object({
  /** How long before a planned shift. Null is off. */
  leadMin: z.int().nullable(),
  /** At its end, while still clocked in. */
  atEnd: z.boolean(),
});

export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

/** Not backed up: the permission to notify belongs to this phone. */
export const reminderChoicesSlot: Slot<ReminderChoices> = {
  key: 'reminderChoices',
  schema: reminderChoicesSchema,
  empty: { leadMin: null, atEnd: false },
};
