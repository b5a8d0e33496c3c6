import { z } from 'zod';
import type { Slot } from '../core/slot';

const lockSchema = z.object({
  enabled: z.boolean(),
  biometrics: z.boolean(),
  /** Wrong PINs since the last unlock. */
  failures: z.int().nonnegative(),
  /** The phone’s uptime at the last of them. */
  failedAt: z.number(),
});

export type Lock = z.infer<typeof lockSchema>;

/** Belongs to this device, and is never part of a backup. */
export const lockSlot: Slot<Lock> = {
  key: 'lock',
  schema: lockSchema,
  empty: { enabled: false, biometrics: false, failures: 0, failedAt: 0 },
};
