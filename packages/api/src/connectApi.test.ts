import { createServer } from 'node:http';
import { once } from 'node:events';
import { connectApi } from './connectApi';

let server;
const caller = { idToken: async () => 'the-token', onRejected: jest.fn() };

async function callServerThat(answer) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return connectApi(`http://127.0.0.1:${server.address().port}`, caller)(
    'getEntitlement',
    {},
  );
}

const replies = (status, body) => (_, response) =>
  response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));

afterEach(() => {
  server.close();
  jest.clearAllMocks();
});

test('the ID token travels as a Bearer header', async () => {
  const answer = jest.fn(replies(200, { premium: false, expiresAt: null }));
  await callServerThat(answer);
  expect(answer.mock.calls[0][0].headers.authorization).toBe(
    'Bearer the-token',
  );
});

test('a 401 ends the session', async () => {
  const call = callServerThat(
    replies(401, { code: 'unauthenticated', message: 'Revoked' }),
  );
  await expect(call).rejects.toThrow('Revoked');
  expect(caller.onRejected).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a refusal',
    replies(403, { code: 'premiumRequired', message: 'No' }),
    'premiumRequired',
  ],
  ['a gateway’s error page', replies(502, '<html>'), 'serverFault'],
  ['a reply of the wrong shape', replies(200, '<html>'), 'serverFault'],
  ['a dropped connection', request => request.destroy(), 'unreachable'],
])('%s has its own error code', async (_, answer, code) => {
  await expect(callServerThat(answer)).rejects.toMatchObject({ code });
});
