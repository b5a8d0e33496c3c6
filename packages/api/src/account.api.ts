import { z } from 'zod';
import { instantSchema } from '@shiftworth/records';
import { communityIdsSchema } from './community.api';
import { nothing, SMALL_BODY_BYTES, type Endpoint } from './endpoint';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'emailNeeded')
  .pipe(z.email('emailNeeded'));
export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'codeNeeded');

const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: instantSchema.nullable(),
});

export const accountEndpoints = {
  /** Answers alike whether or not the address has an account. */
  requestCode: {
    access: 'anyone',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({ email: emailSchema }),
    reply: nothing,
  },
  /** Creates the account if the address has none. */
  verifyCode: {
    access: 'anyone',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
    reply: z.object({ customToken: z.string() }),
  },
  getEntitlement: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: nothing,
    reply: entitlementSchema,
  },
  /** The only way to premium: a receipt that the server verifies and binds to this account. */
  claimEntitlement: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({ receipt: z.string().min(1) }),
    reply: entitlementSchema,
  },
  /** Needs a sign-in from the last few minutes. The app then deletes the sign-in itself. */
  deleteAccount: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: z.strictObject({ communityIds: communityIdsSchema.optional() }),
    reply: nothing,
  },
} satisfies Record<string, Endpoint>;
