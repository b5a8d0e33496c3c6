import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { connectApi } from '@shiftworth/api';
import { HOUR, MINUTE } from '@shiftworth/pay';
import { hashedId } from '../../backend/src/services/database';
import { lastMailTo } from '../../dev/cloud/inbox';
import { functionsUrlOf, stackOf } from '../../dev/cloud/stacks';
import { server } from './server';
import {
  apiWith,
  callAuth,
  freeUser,
  newEmail,
  outcomeOf,
  PASSWORD,
  signedOut,
} from './steps';

const request = email => signedOut('requestCode', { email });
const tryCode = (email, code) =>
  outcomeOf(signedOut('verifyCode', { email, code }));
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function codeFor(email) {
  await request(email);
  return server.mails.at(-1).text.match(/\d{6}/)[0];
}

async function signInByCode(email) {
  const { customToken } = await signedOut('verifyCode', {
    email,
    code: await codeFor(email),
  });
  return (await callAuth('signInWithCustomToken', { token: customToken }))
    .idToken;
}

async function storedCodeOf(email) {
  return (
    await getFirestore()
      .doc(`signInCodes/${hashedId(email)}`)
      .get()
  ).data();
}

it('mails a code over SMTP from the Functions emulator', async () => {
  const stack = stackOf(process.env.GCLOUD_PROJECT);
  const email = newEmail();
  await connectApi(functionsUrlOf(stack))('requestCode', { email });
  expect(await lastMailTo(stack, email)).toMatch(/Your code is \d{6}\./);
});

it('creates a verified account for a new address, however it is typed', async () => {
  const email = newEmail();
  const idToken = await signInByCode(` ${email.toUpperCase()} `);
  expect(await getAuth().verifyIdToken(idToken)).toMatchObject({
    email,
    email_verified: true,
  });
});

it('answers alike with and without an account', async () => {
  for (const email of [(await freeUser()).email, newEmail()]) {
    expect([await tryCode(email, '123456'), await request(email)]).toEqual([
      'wrongCode',
      {},
    ]);
  }
});

it('stores neither the code nor the address', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const stored = await storedCodeOf(email);
  expect(Object.keys(stored).sort()).toEqual([
    'expiresAt',
    'hash',
    'salt',
    'triesLeft',
  ]);
  expect(stored.hash.includes(code)).toBe(false);
});

it('takes a code once, even in parallel', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const outcomes = await Promise.all([
    tryCode(email, code),
    tryCode(email, code),
  ]);
  expect(outcomes.sort()).toEqual(['accepted', 'wrongCode']);
});

it.each([
  [10 * MINUTE - 1, 'accepted'],
  [10 * MINUTE, 'wrongCode'],
])('answers a code of %i ms ago with %s', async (age, outcome) => {
  const email = newEmail();
  const code = await codeFor(email);
  server.now += age;
  expect(await tryCode(email, code)).toBe(outcome);
});

it('takes the right code at the fifth try', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  for (let tries = 0; tries < 4; tries++) {
    await tryCode(email, otherThan(code));
  }
  expect(await tryCode(email, code)).toBe('accepted');
});

it('counts each of five wrong tries made in parallel', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  await Promise.all(
    Array.from({ length: 5 }, () => tryCode(email, otherThan(code))),
  );
  expect(await tryCode(email, code)).toBe('wrongCode');
});

it('sends an address five codes an hour and ten a day, whoever asks', async () => {
  const email = newEmail();
  const sent = [];
  for (let hour = 0; hour < 3; hour++) {
    for (let asked = 0; asked < 6; asked++) {
      server.ipAddress = randomUUID();
      await outcomeOf(request(email));
    }
    sent.push(server.mails.length);
    server.now += HOUR;
  }
  expect(sent).toEqual([5, 10, 10]);
});

it('sends one caller thirty codes an hour', async () => {
  for (let asked = 0; asked < 30; asked++) {
    await request(newEmail());
  }
  expect(await outcomeOf(request(newEmail()))).toBe('rateLimited');
});

it('locks out whoever registered an address before its owner proved it', async () => {
  const { email, api } = await freeUser();
  // Firebase revokes by the whole second.
  await sleep(1000);
  const owner = apiWith(await signInByCode(email));

  expect(await outcomeOf(owner('getEntitlement', {}))).toBe('accepted');
  expect(await outcomeOf(api('getEntitlement', {}))).toBe('unauthenticated');
  expect(
    await callAuth('signInWithPassword', { email, password: PASSWORD }),
  ).toHaveProperty('error');
});

it('keeps the password of a verified address', async () => {
  const { email, userId } = await freeUser();
  await getAuth().updateUser(userId, { emailVerified: true });
  await signInByCode(email);
  expect(
    await callAuth('signInWithPassword', { email, password: PASSWORD }),
  ).toMatchObject({ localId: userId });
});
