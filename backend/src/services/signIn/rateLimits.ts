import { Timestamp } from 'firebase-admin/firestore';
import { ApiError } from '@shiftworth/api';
import { DAY, HOUR } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { collection, hashedId, transact } from '../database';

interface Limit {
  requests: number;
  within: number;
}

const PER_CALLER: Limit[] = [{ requests: 30, within: HOUR }];
const PER_ADDRESS: Limit[] = [
  { requests: 5, within: HOUR },
  { requests: 10, within: DAY },
];

export async function countCodeRequest(
  email: string,
  ipAddress: string,
  now: Instant,
): Promise<void> {
  await count(ipAddress, PER_CALLER, now);
  await count(email, PER_ADDRESS, now);
}

export async function forgetCodeRequests(email: string): Promise<void> {
  await requestsOf(email).delete();
}

function count(subject: string, limits: Limit[], now: Instant): Promise<void> {
  const ref = requestsOf(subject);
  const longest = Math.max(...limits.map(({ within }) => within));

  return transact(async transaction => {
    const times = (await transaction.get(ref)).data()?.times ?? [];
    const inLast = (span: number) => times.filter(time => now - time < span);
    if (
      limits.some(({ requests, within }) => inLast(within).length >= requests)
    ) {
      throw new ApiError('rateLimited', 'Too many codes. Try again later.');
    }
    transaction.set(ref, {
      times: [...inLast(longest), now],
      expiresAt: Timestamp.fromMillis(now + longest),
    });
  });
}

function requestsOf(subject: string) {
  return collection<{ times: Instant[]; expiresAt: Timestamp }>(
    'rateLimits',
  ).doc(hashedId(subject));
}
