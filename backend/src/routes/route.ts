import type {
  EndpointName,
  ENDPOINTS,
  ReplyOf,
  RequestOf,
} from '@shiftworth/api';
import type { Instant } from '@shiftworth/records';
import type { User } from '../services/accounts';
import type { VerifyReceipt } from '../services/entitlements';
import type { Mailer } from '../services/mailer';

/** What an entry point hands in. */
export interface Parts {
  mailer: Mailer;
  verifyReceipt: VerifyReceipt;
  now(): Instant;
}

/** A request that has passed the middleware. */
export interface Call<Name extends EndpointName> {
  body: RequestOf<Name>;
  user: (typeof ENDPOINTS)[Name]['access'] extends 'anyone' ? null : User;
  ipAddress: string;
  now: Instant;
}

type Answer<Reply> = Reply extends Record<string, never> ? void : Reply;

export type Route<Name extends EndpointName> = (
  call: Call<Name>,
) => Promise<Answer<ReplyOf<Name>>>;

export type Routes = { [Name in EndpointName]: Route<Name> };
