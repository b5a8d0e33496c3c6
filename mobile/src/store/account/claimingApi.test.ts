import { createMemoryServer } from '../../../../dev/standIns/cloud/memoryServer';
import { createFakeBilling } from '../../../../dev/standIns/fakeBilling';
import { claimingApi } from './claimingApi';

async function listBackupsAs(account) {
  const server = createMemoryServer(() => 0);
  const billing = createFakeBilling(() => 0);
  await billing.purchase('monthly');
  const api = (name, request) => server.handle('sam', name, request);
  return claimingApi(api, billing, { read: async () => account })(
    'backupList',
    {},
  );
}

test('a purchase that the server has not seen is claimed on the way', async () => {
  expect(await listBackupsAs({ expired: false })).toEqual({ backups: [] });
});

test('nothing is claimed once the session has ended, as it has during a deletion', async () => {
  await expect(listBackupsAs({ expired: true })).rejects.toMatchObject({
    code: 'premiumRequired',
  });
});
