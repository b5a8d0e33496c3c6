import { z } from 'zod';
import { communityIdsSchema } from '@shiftworth/api';
import { idSchema, localDateSchema } from '@shiftworth/records';
import type { Slot } from '../core/slot';

const membershipSchema = z.object({
  ids: communityIdsSchema,
  /** The account that opted in. Null after opting out, until the ids' records are removed. */
  consentOf: idSchema.nullable(),
  /** The Monday of the latest week that was sent. */
  sentWeek: localDateSchema.nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;

export const communitySlot: Slot<Membership | null> = {
  key: 'community',
  schema: membershipSchema.nullable(),
  empty: null,
};
