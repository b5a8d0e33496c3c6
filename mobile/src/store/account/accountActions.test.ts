import { anAccount, launchWith } from '../../../../test/faults/barePhone';
import { deleteAccount, expireSession, linkAccount } from './accountActions';

function deleteOn({ store, files }, account) {
  const cloud = {
    sessionOf: () => ({ ...account, api: async () => ({}) }),
    auth: { deleteUser: async () => {} },
  };
  return deleteAccount(store, cloud, { files }, account.userId);
}

test('after an account is deleted, the next one gets no backup unasked', async () => {
  const phone = await launchWith();
  await phone.backUp();
  await deleteOn(phone, phone.account);
  const next = anAccount('zoe');
  await phone.backUp(next);
  expect(next.backups()).toEqual([]);
});

test('deleting another account keeps the way to the owner’s cloud files', async () => {
  const phone = await launchWith();
  await phone.addPhoto();
  await phone.backUp();
  await deleteOn(phone, anAccount('zoe'));
  const [photo] = (await phone.records()).diaryEntries[0].attachments;
  expect(photo.remoteKey).toBe(photo.id);
});

test('a session that expires after a wipe does not bring the account back', async () => {
  const { store, storage } = await launchWith();
  await linkAccount(store, { userId: 'sam', email: 'sam@example.com' });
  await storage.clear();
  await expireSession(store, 'sam');
  expect(storage.values.size).toBe(0);
});
