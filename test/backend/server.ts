import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../backend/src/createFunctions';
import { verifyFakeReceipt } from '../../dev/standIns/fakeReceipt';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('These tests need the emulators: npm run test:cloud');
}

/**
 * The functions, served from this process over the Auth and Firestore emulators.
 * Unlike the Functions emulator, it lets a test set the clock, and has no cold starts.
 */
export const server = { url: '', now: 0, ipAddress: '', mails: [] };

const functions = createFunctions({
  mailer: { send: async mail => server.mails.push(mail) },
  verifyReceipt: async receipt => verifyFakeReceipt(receipt),
  now: () => server.now,
});

function keepRawBody(request, _, body) {
  request.rawBody = body;
}

function forward(request, response) {
  // An address that the caller made up, then the one that Google saw.
  request.headers['x-forwarded-for'] = `${randomUUID()}, ${server.ipAddress}`;
  return functions[request.params.name](request, response);
}

let app;
let listener;

beforeAll(async () => {
  app = initializeApp();
  listener = express()
    .use(express.json({ limit: '32mb', verify: keepRawBody }))
    .all('/:name', forward)
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  server.url = `http://127.0.0.1:${listener.address().port}`;
});

beforeEach(() => {
  Object.assign(server, {
    now: Date.now(),
    ipAddress: randomUUID(),
    mails: [],
  });
});

afterAll(async () => {
  listener.close();
  await deleteApp(app);
});
