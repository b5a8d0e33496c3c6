import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { ENDPOINTS } from '@shiftworth/api';
import { DAY, MINUTE } from '@shiftworth/pay';
import { hashedId } from '../../backend/src/services/database';
import { fakeReceipt } from '../../dev/standIns/fakeReceipt';
import { server } from './server';
import {
  apiWith,
  backUp,
  callAuth,
  collectionsMentioning,
  freeUser,
  newIds,
  outcomeOf,
  PASSWORD,
  pathsUnder,
  premiumUser,
  pushPart,
  putFile,
  revisionsOf,
  signedOut,
} from './steps';

describe('access', () => {
  const guarded = Object.keys(ENDPOINTS).filter(
    name => !['requestCode', 'verifyCode'].includes(name),
  );

  it.each(guarded)('%s refuses a call with no token', async name => {
    expect(await outcomeOf(signedOut(name, {}))).toBe('unauthenticated');
  });

  it.each([
    'backupList',
    'backupPush',
    'backupPull',
    'mediaPut',
    'uploadWeekly',
    'getPercentiles',
  ])('%s refuses a free user', async name => {
    const { api } = await freeUser();
    expect(await outcomeOf(api(name, {}))).toBe('premiumRequired');
  });

  it('refuses a made-up token', async () => {
    expect(
      await outcomeOf(apiWith('made.up.token')('getEntitlement', {})),
    ).toBe('unauthenticated');
  });

  it('refuses the token of a deleted sign-in', async () => {
    const { api, userId } = await freeUser();
    await getAuth().deleteUser(userId);
    expect(await outcomeOf(api('getEntitlement', {}))).toBe('unauthenticated');
  });
});

describe('bad input', () => {
  it('names the field that is wrong', async () => {
    await expect(
      pushPart(await premiumUser(), '../other'),
    ).rejects.toMatchObject({
      code: 'badRequest',
      message: expect.stringMatching(/^revision: /),
    });
  });

  it('names the size limit', async () => {
    await expect(
      pushPart(await premiumUser(), randomUUID(), {
        data: 'x'.repeat(1_000_000),
      }),
    ).rejects.toMatchObject({
      code: 'tooLarge',
      message: 'The body is over 1000000 bytes.',
    });
  });

  it.each([{ method: 'GET' }, { method: 'POST', body: 'hello' }])(
    'refuses %j',
    async request => {
      const response = await fetch(`${server.url}/requestCode`, request);
      expect([response.status, await response.json()]).toEqual([
        400,
        { code: 'badRequest', message: 'Send a POST with a JSON body.' },
      ]);
    },
  );
});

describe('the entitlement', () => {
  it('comes from a verified receipt', async () => {
    const { api } = await freeUser();
    await api('claimEntitlement', { receipt: fakeReceipt(randomUUID(), 4e12) });
    expect(await api('getEntitlement', {})).toEqual({
      premium: true,
      expiresAt: 4e12,
    });
  });

  it('does not come from a forged receipt', async () => {
    const { api } = await freeUser();
    const receipt = fakeReceipt('a', 1000).replace('.1000.', `.${4e12}.`);
    expect(await outcomeOf(api('claimEntitlement', { receipt }))).toBe(
      'badReceipt',
    );
    expect(await api('getEntitlement', {})).toEqual({
      premium: false,
      expiresAt: null,
    });
  });

  it('does not come from asking', async () => {
    const { api } = await freeUser();
    expect(await outcomeOf(api('claimEntitlement', { premium: true }))).toBe(
      'badRequest',
    );
  });

  it('is not shortened by an older receipt', async () => {
    const { api } = await premiumUser();
    const receipt = fakeReceipt(randomUUID(), 1000);
    expect(await api('claimEntitlement', { receipt })).toMatchObject({
      premium: true,
    });
  });

  it('binds a receipt to one account until that is deleted', async () => {
    const { api, receipt } = await premiumUser();
    const other = await freeUser();
    const claim = () => outcomeOf(other.api('claimEntitlement', { receipt }));
    expect(await claim()).toBe('receiptInUse');
    await api('deleteAccount', {});
    expect(await claim()).toBe('accepted');
  });

  it('lasts three days past its expiry', async () => {
    const user = await premiumUser(1);
    server.now += 4 * DAY;
    expect(await outcomeOf(revisionsOf(user))).toBe('accepted');
    server.now += 1;
    expect(await outcomeOf(revisionsOf(user))).toBe('premiumRequired');
  });
});

describe('deleting an account', () => {
  it('needs a recent sign-in', async () => {
    const { api } = await freeUser();
    server.now += 10 * MINUTE;
    expect(await outcomeOf(api('deleteAccount', {}))).toBe(
      'recentSignInRequired',
    );
  });

  it('leaves nothing', async () => {
    server.now = Date.parse('2025-01-14');
    const user = await premiumUser();
    const communityIds = newIds();
    await backUp(user, { mediaKeys: [await putFile(user)] });
    await pushPart(user, randomUUID());
    await signedOut('requestCode', { email: user.email });
    await user.api('uploadWeekly', {
      week: '2025-01-06',
      currency: 'GBP',
      rateType: 'hourly',
      hours: 40,
      hourlyPay: 20,
      ...communityIds,
    });
    await getAuth().updateUser(user.userId, { emailVerified: true });
    const { idToken } = await callAuth('signInWithPassword', {
      email: user.email,
      password: PASSWORD,
    });
    const traces = [
      user.userId,
      user.email,
      hashedId(user.email),
      ...Object.values(communityIds),
    ];
    expect(await collectionsMentioning(...traces)).toEqual([
      'accounts',
      'communityHours',
      'communityPay',
      'purchases',
      'rateLimits',
      'signInCodes',
    ]);

    await apiWith(idToken)('deleteAccount', { communityIds });

    expect(await collectionsMentioning(...traces)).toEqual([]);
    expect(await pathsUnder(`accounts/${user.userId}`)).toEqual([]);
  });

  it('can be repeated, and later calls bring no record back', async () => {
    const user = await premiumUser();
    await user.api('deleteAccount', {});
    await user.api('deleteAccount', {});
    await user.api('getEntitlement', {});
    await user.api('mediaRemove', { key: randomUUID() });
    await user.api('leaveCommunity', newIds());
    expect(await outcomeOf(putFile(user))).toBe('premiumRequired');
    expect(await pathsUnder(`accounts/${user.userId}`)).toEqual([]);
  });

  it('spares other accounts', async () => {
    const other = await premiumUser();
    const revision = await backUp(other);
    await (await premiumUser()).api('deleteAccount', {});
    expect(await revisionsOf(other)).toEqual([revision]);
  });
});
