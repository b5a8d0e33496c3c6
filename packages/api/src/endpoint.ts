import { z } from 'zod';

/** One Cloud Function. The app and the server both work from this description. */
export interface Endpoint {
  access: 'anyone' | 'signedIn' | 'premium';
  /** The largest request body that it takes. */
  maxBytes: number;
  request: z.ZodType;
  reply: z.ZodType;
}

export const SMALL_BODY_BYTES = 20_000;
export const LARGE_BODY_BYTES = 1_000_000;

export const nothing = z.strictObject({});
