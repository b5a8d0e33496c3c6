import { diaryEntrySchema } from './diaryEntry';

test.each([
  ['a1-b2.jpg', true],
  ['../secrets.db', false],
  ['/data/a.jpg', false],
  ['..', false],
  ['', false],
])('the file name "%s" is accepted: %s', (localPath, accepted) => {
  const photo = {
    id: 'a',
    kind: 'photo',
    localPath,
    remoteKey: null,
    durationSec: null,
    uploadState: 'pending',
  };
  const entry = {
    id: 'e',
    date: '2026-03-16',
    text: '',
    attachments: [photo],
    createdAt: 0,
    updatedAt: 0,
  };
  expect(diaryEntrySchema.safeParse(entry).success).toBe(accepted);
});
