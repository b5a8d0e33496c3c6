import { deleteAccount } from '../services/deleteAccount';
import { claimEntitlement, readEntitlement } from '../services/entitlements';
import { issueCode, redeemCode } from '../services/signIn/codes';
import { codeMail } from '../services/signIn/codeMail';
import { countCodeRequest } from '../services/signIn/rateLimits';
import { tokenForProvenAddress } from '../services/signIn/tokenForProvenAddress';
import type { Parts, Routes } from './route';

export function accountRoutes({ mailer, verifyReceipt }: Parts) {
  return {
    async requestCode({ body: { email }, ipAddress, now }) {
      await countCodeRequest(email, ipAddress, now);
      await mailer.send(codeMail(email, await issueCode(email, now)));
    },
    async verifyCode({ body: { email, code }, now }) {
      await redeemCode(email, code, now);
      return { customToken: await tokenForProvenAddress(email) };
    },
    getEntitlement: ({ user, now }) => readEntitlement(user.userId, now),
    claimEntitlement: async ({ user, body, now }) =>
      claimEntitlement(user, await verifyReceipt(body.receipt), now),
    deleteAccount: ({ user, body, now }) =>
      deleteAccount(user, body.communityIds, now),
  } satisfies Partial<Routes>;
}
