import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { createRecordStore } from '../core/recordStore';
import { putEntry, readAllEntries, removeEntry } from './storedEntries';

const clock = { now: () => 0, zone: () => 'UTC' };
const entryOn = (date: string, text = 'Note') => ({
  id: date,
  date,
  text,
  attachments: [],
  createdAt: Date.parse(date),
  updatedAt: 0,
});

async function storeWithEntries() {
  const storage = createMemoryStorage();
  const store = createRecordStore(storage, clock);
  for (const date of ['2026-02-01', '2026-03-01', '2026-03-02']) {
    await store.change(draft => putEntry(draft, entryOn(date)));
  }
  return { storage, store };
}

test('all entries but the removed one are read back from disk', async () => {
  const { storage, store } = await storeWithEntries();
  await store.change(draft => removeEntry(draft, '2026-03-01'));
  const entries = await readAllEntries(createRecordStore(storage, clock));
  expect(entries.map(({ id }) => id)).toEqual(['2026-02-01', '2026-03-02']);
});

test('an edit writes only its own entry', async () => {
  const { storage, store } = await storeWithEntries();
  await store.change(draft => putEntry(draft, entryOn('2026-03-01', 'More')));
  expect(Object.keys(storage.writes[3])).toEqual([
    'format',
    'diary/entries/2026-03-01',
    'changeCount',
    'changedAt',
  ]);
});
