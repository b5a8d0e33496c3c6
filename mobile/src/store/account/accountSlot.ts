import { z } from 'zod';
import { idSchema } from '@shiftworth/records';
import type { Slot } from '../core/slot';

const accountSchema = z.object({
  userId: idSchema,
  email: z.string(),
  /** The sign-in has run out. The account stays linked, so it can still reset the PIN. */
  expired: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

/** The account this phone is linked to. Kept here so that launching needs no Firebase. */
export const accountSlot: Slot<Account | null> = {
  key: 'account',
  schema: accountSchema.nullable(),
  empty: null,
};
