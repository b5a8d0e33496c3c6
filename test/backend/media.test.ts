import { getFirestore } from 'firebase-admin/firestore';
import { DAY } from '@shiftworth/pay';
import { server } from './server';
import { backUp, outcomeOf, pathsUnder, premiumUser, putFile } from './steps';

let user;

beforeEach(async () => {
  user = await premiumUser();
});

const get = (key, index = 0) => user.api('mediaGet', { key, index });
const remove = key => user.api('mediaRemove', { key });
const pathOf = key => `accounts/${user.userId}/files/${key}`;

it('serves a file only once it is whole', async () => {
  const key = await putFile(user, { parts: 2 });
  expect(await outcomeOf(get(key))).toBe('notFound');
  await putFile(user, { key, parts: 2, index: 1, data: '/w==' });
  expect([await get(key, 0), await get(key, 1)]).toEqual([
    { data: 'AAEC', parts: 2 },
    { data: '/w==', parts: 2 },
  ]);
});

it('never changes a whole file', async () => {
  const key = await putFile(user);
  await putFile(user, { key, data: '/w==' });
  expect(await get(key)).toEqual({ data: 'AAEC', parts: 1 });
});

it.each([{ index: 1 }, { data: 'not base64' }, { key: '../x' }])(
  'refuses the part %j',
  async part => {
    expect(await outcomeOf(putFile(user, part))).toBe('badRequest');
  },
);

it('lets nobody else read or remove a file', async () => {
  const key = await putFile(user);
  const { api } = await premiumUser();
  expect(await outcomeOf(api('mediaGet', { key, index: 0 }))).toBe('notFound');
  await api('mediaRemove', { key });
  expect(await outcomeOf(get(key))).toBe('accepted');
});

it('still serves and removes a file after premium has lapsed', async () => {
  const key = await putFile(user);
  server.now += 400 * DAY;
  expect(await outcomeOf(get(key))).toBe('accepted');
  await remove(key);
  expect(await pathsUnder(pathOf(key))).toEqual([]);
});

it('refuses a file over the quota until room is made', async () => {
  const key = await putFile(user);
  await getFirestore().doc(pathOf(key)).update({ bytes: 500_000_000 });
  expect(await outcomeOf(putFile(user))).toBe('quotaExceeded');
  await remove(key);
  expect(await outcomeOf(putFile(user))).toBe('accepted');
});

it('keeps a removed file as long as a kept backup refers to it', async () => {
  const key = await putFile(user);
  await backUp(user, { mediaKeys: [key] });
  await remove(key);
  for (let later = 0; later < 4; later++) {
    await backUp(user);
  }
  expect(await outcomeOf(get(key))).toBe('accepted');
  await backUp(user);
  expect(await pathsUnder(pathOf(key))).toEqual([]);
});

it('collects an old stray file, sparing used and fresh ones', async () => {
  const stray = await putFile(user);
  const used = await putFile(user);
  server.now += 30 * DAY;
  const fresh = await putFile(user);
  await backUp(user, { mediaKeys: [used] });
  expect(
    await Promise.all([stray, used, fresh].map(key => outcomeOf(get(key)))),
  ).toEqual(['notFound', 'accepted', 'accepted']);
});
