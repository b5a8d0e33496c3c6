import { randomUUID } from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';

const OWNER = randomUUID();
const ACCOUNT = `accounts/${OWNER}`;

let environment;
let clients;

beforeAll(async () => {
  // The SDK logs each refusal, and these tests ask for them.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({});
  clients = {
    owner: environment
      .authenticatedContext(OWNER, { auth_time: 100 })
      .firestore(),
    other: environment.authenticatedContext('other').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

function asServer(work) {
  return environment.withSecurityRulesDisabled(context =>
    work(context.firestore()),
  );
}

const store = (path, data) => asServer(db => db.doc(path).set(data));

async function whoCan(action) {
  const allowed = [];
  for (const [name, db] of Object.entries(clients)) {
    await action(db).then(
      () => allowed.push(name),
      error => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowed;
}

describe.each([
  ['accounts/OWNER/backups', ['owner']],
  ['accounts/OWNER/backups/a/parts', ['owner']],
  ['accounts/OWNER/files', ['owner']],
  ['accounts/OWNER/files/a/parts', ['owner']],
  ['accounts/OWNER/anythingElse', []],
  ['purchases', []],
  ['signInCodes', []],
  ['rateLimits', []],
  ['communityHours', []],
  ['communityPay', []],
  ['anythingElse', []],
])('%s', (pattern, readers) => {
  const collection = pattern.replace('OWNER', OWNER);
  const path = `${collection}/${OWNER}`;

  beforeAll(() => store(path, { userId: OWNER }));

  it(`is read by ${readers[0] ?? 'nobody'}`, async () => {
    expect(await whoCan(db => db.doc(path).get())).toEqual(readers);
    expect(await whoCan(db => db.collection(collection).get())).toEqual(
      readers,
    );
  });

  it('is written by nobody', async () => {
    expect(
      await whoCan(db => db.collection(collection).add({ userId: OWNER })),
    ).toEqual([]);
    expect(await whoCan(db => db.doc(path).update({ email: 'a' }))).toEqual([]);
    expect(await whoCan(db => db.doc(path).delete())).toEqual([]);
  });
});

describe('the account record', () => {
  const email = 'sam@example.com';
  const own = () => clients.owner.doc(ACCOUNT);

  beforeEach(() => asServer(db => db.doc(ACCOUNT).delete()));

  it('is created and read by its owner alone', async () => {
    expect(await whoCan(db => db.doc(ACCOUNT).set({ email }))).toEqual([
      'owner',
    ]);
    expect(await whoCan(db => db.doc(ACCOUNT).get())).toEqual(['owner']);
  });

  it('has its profile changed by its owner alone', async () => {
    await store(ACCOUNT, { premium: true });
    expect(await whoCan(db => db.doc(ACCOUNT).update({ email }))).toEqual([
      'owner',
    ]);
  });

  it('is listed and deleted by nobody', async () => {
    await store(ACCOUNT, { email });
    expect(await whoCan(db => db.collection('accounts').get())).toEqual([]);
    expect(await whoCan(db => db.doc(ACCOUNT).delete())).toEqual([]);
  });

  it.each([
    'premium',
    'premiumExpiresAt',
    'role',
    'communityWeeks',
    'signInsValidFrom',
  ])('does not let its owner create, change or delete %s', async field => {
    await assertFails(own().set({ email, [field]: 1 }));
    await store(ACCOUNT, { email, [field]: 1 });
    await assertFails(own().update({ [field]: 2 }));
    await assertFails(own().update({ [field]: deleteField() }));
    await assertFails(own().set({ email }));
  });

  it('is closed to a revoked sign-in', async () => {
    await store(ACCOUNT, { signInsValidFrom: 100_000 });
    await assertSucceeds(own().get());
    await store(ACCOUNT, { signInsValidFrom: 101_000 });
    await assertFails(own().get());
    await assertFails(own().collection('backups').get());
  });
});
