import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { connectApi } from '@shiftworth/api';
import { DAY } from '@shiftworth/pay';
import { fakeReceipt } from '../../dev/standIns/fakeReceipt';
import { server } from './server';

export const PASSWORD = 'a long password';

export const newEmail = () => `${randomUUID()}@example.com`;
export const newIds = () => ({ hoursId: randomUUID(), payId: randomUUID() });
export const signedOut = (name, request) =>
  connectApi(server.url)(name, request);

/** The code of the refusal, or 'accepted'. */
export function outcomeOf(call) {
  return call.then(
    () => 'accepted',
    error => error.code,
  );
}

export async function callAuth(action, body) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=demo`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return response.json();
}

export function apiWith(idToken, url = server.url) {
  return connectApi(url, {
    idToken: async () => idToken,
    onRejected: async () => {},
  });
}

export async function freeUser() {
  const email = newEmail();
  const { idToken, localId } = await callAuth('signUp', {
    email,
    password: PASSWORD,
  });
  return { email, idToken, userId: localId, api: apiWith(idToken) };
}

export async function premiumUser(days = 365) {
  const user = await freeUser();
  const receipt = fakeReceipt(randomUUID(), server.now + days * DAY);
  await user.api('claimEntitlement', { receipt });
  return { ...user, receipt };
}

export function pushPart({ api }, revision, part = {}) {
  return api('backupPush', {
    step: 'part',
    revision,
    index: 0,
    data: 'shifts',
    mediaKeys: [],
    ...part,
  });
}

export function commit({ api }, revision, fields = {}) {
  return api('backupPush', {
    step: 'commit',
    revision,
    baseRevision: null,
    formatVersion: 1,
    shiftCount: 1,
    parts: 1,
    ...fields,
  });
}

export async function backUp(user, { mediaKeys = [], ...fields } = {}) {
  const revision = randomUUID();
  const [baseRevision = null] = await revisionsOf(user);
  await pushPart(user, revision, { mediaKeys });
  await commit(user, revision, { baseRevision, ...fields });
  return revision;
}

export async function revisionsOf({ api }) {
  return (await api('backupList', {})).backups.map(({ revision }) => revision);
}

export async function putFile({ api }, part = {}) {
  const request = {
    key: randomUUID(),
    index: 0,
    parts: 1,
    data: 'AAEC',
    ...part,
  };
  await api('mediaPut', request);
  return request.key;
}

/** The documents at and under a path, even those whose parent is gone. */
export async function pathsUnder(path) {
  const ref = getFirestore().doc(path);
  const paths = (await ref.get()).exists ? [path] : [];
  for (const collection of await ref.listCollections()) {
    for (const child of await collection.listDocuments()) {
      paths.push(...(await pathsUnder(child.path)));
    }
  }
  return paths;
}

/** The top-level collections that hold any of the texts, in an id or a field. */
export async function collectionsMentioning(...texts) {
  const names = [];
  for (const collection of await getFirestore().listCollections()) {
    const { docs } = await collection.get();
    const content = JSON.stringify(docs.map(doc => [doc.id, doc.data()]));
    if (texts.some(text => content.includes(text))) {
      names.push(collection.id);
    }
  }
  return names.sort();
}
