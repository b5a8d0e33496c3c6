import { randomBytes } from 'node:crypto';
import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { accountOf } from '../accounts';
import { isAuthError } from './isAuthError';

export async function tokenForProvenAddress(email: string): Promise<string> {
  const { uid, emailVerified } = await findOrCreateUser(email);
  if (!emailVerified) {
    await lockOutEarlierSignIns(uid);
    await getAuth().updateUser(uid, { emailVerified: true });
  }
  return getAuth().createCustomToken(uid);
}

async function findOrCreateUser(email: string): Promise<UserRecord> {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (!isAuthError(error, 'auth/user-not-found')) {
      throw error;
    }
    return getAuth().createUser({ email, emailVerified: true });
  }
}

/** Anyone can register someone else's address, so whoever did loses their way in. */
async function lockOutEarlierSignIns(userId: string) {
  await getAuth().updateUser(userId, {
    password: randomBytes(48).toString('base64'),
  });
  await getAuth().revokeRefreshTokens(userId);
  const { tokensValidAfterTime = 0 } = await getAuth().getUser(userId);
  const signInsValidFrom = new Date(tokensValidAfterTime).getTime();
  await accountOf(userId).set({ signInsValidFrom }, { merge: true });
}
