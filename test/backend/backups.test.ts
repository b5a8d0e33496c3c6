import { randomUUID } from 'node:crypto';
import { DAY } from '@shiftworth/pay';
import { server } from './server';
import {
  backUp,
  commit,
  outcomeOf,
  pathsUnder,
  premiumUser,
  pushPart,
  revisionsOf,
} from './steps';

let user;
let revision;

beforeEach(async () => {
  user = await premiumUser();
  revision = randomUUID();
});

const pull = async (id, index = 0) =>
  (await user.api('backupPull', { revision: id, index })).data;
const storedOf = id => pathsUnder(`accounts/${user.userId}/backups/${id}`);

it('returns full parts exactly, even when they split an emoji', async () => {
  const text = `${'給'.repeat(239_999)}🌙 night`;
  await pushPart(user, revision, { index: 1, data: text.slice(240_000) });
  await pushPart(user, revision, { index: 0, data: text.slice(0, 240_000) });
  await commit(user, revision, { parts: 2 });
  expect((await pull(revision, 0)) + (await pull(revision, 1))).toBe(text);
});

it('stops a new phone with one shift from overwriting a thousand', async () => {
  await backUp(user, { shiftCount: 1000 });
  expect(
    await outcomeOf(backUp(user, { shiftCount: 1, baseRevision: null })),
  ).toBe('backupConflict');
  expect(await user.api('backupList', {})).toMatchObject({
    backups: [{ shiftCount: 1000 }],
  });
});

it('lets one of two simultaneous commits win', async () => {
  const rival = randomUUID();
  await pushPart(user, revision);
  await pushPart(user, rival);
  const outcomes = await Promise.all(
    [revision, rival].map(id => outcomeOf(commit(user, id))),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'backupConflict']);
});

it('leaves the previous backup current after a cut-off upload', async () => {
  const baseRevision = await backUp(user);
  await pushPart(user, revision, { index: 0 });
  await pushPart(user, revision, { index: 2 });
  for (const parts of [2, 3]) {
    expect(
      await outcomeOf(commit(user, revision, { baseRevision, parts })),
    ).toBe('incompleteBackup');
  }
  expect(await revisionsOf(user)).toEqual([baseRevision]);
  expect(await outcomeOf(pull(revision))).toBe('notFound');
});

it('takes every request twice', async () => {
  for (const step of [pushPart, pushPart, commit, pushPart, commit]) {
    await step(user, revision);
  }
  expect(await revisionsOf(user)).toEqual([revision]);
});

it.each([{ data: 'changed' }, { index: 1 }])(
  'refuses the part %j once committed',
  async part => {
    const kept = await backUp(user);
    expect(await outcomeOf(pushPart(user, kept, part))).toBe('backupConflict');
    expect(await pull(kept)).toBe('shifts');
  },
);

it('keeps the last five, newest first', async () => {
  const made = [];
  while (made.length < 6) {
    made.unshift(await backUp(user));
  }
  expect(await revisionsOf(user)).toEqual(made.slice(0, 5));
  expect(await storedOf(made[5])).toEqual([]);
});

it('holds at most three unfinished uploads', async () => {
  const started = Array.from({ length: 4 }, () => randomUUID());
  for (const id of started) {
    server.now += 1;
    await pushPart(user, id);
  }
  const stored = await Promise.all(started.map(storedOf));
  expect(stored.map(paths => paths.length)).toEqual([0, 2, 2, 2]);
});

it('clears an upload that was abandoned over a day ago', async () => {
  await pushPart(user, revision);
  server.now += DAY + 1;
  await backUp(user);
  expect(await storedOf(revision)).toEqual([]);
});

it('hides a backup from another user', async () => {
  const theirs = await backUp(await premiumUser());
  expect(await revisionsOf(user)).toEqual([]);
  expect(await outcomeOf(pull(theirs))).toBe('notFound');
});
