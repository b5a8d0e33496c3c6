import { localDateOf } from '@shiftworth/pay';
import type { DiaryEntry } from '@shiftworth/records';
import type { Draft } from '../core/draft';
import type { Slot, SlotReader } from '../core/slot';
import { entryIdsSlot, entryMonthsSlot, entrySlot } from './entrySlots';

export async function readAllEntries(
  reader: SlotReader,
): Promise<DiaryEntry[]> {
  const months = await reader.read(entryMonthsSlot);
  const ids = await reader.readAll(months.map(entryIdsSlot));
  const entries = await reader.readAll(ids.flat().map(entrySlot));
  return entries.filter(entry => entry !== null);
}

/** Adds the entry, or replaces the one with its id. */
export async function putEntry(draft: Draft, entry: DiaryEntry): Promise<void> {
  const stored = await draft.read(entrySlot(entry.id));
  if (stored?.createdAt !== entry.createdAt) {
    await removeEntry(draft, entry.id);
  }
  await include(draft, entryMonthsSlot, storageMonthOf(entry));
  await include(draft, entryIdsSlot(storageMonthOf(entry)), entry.id);
  draft.write(entrySlot(entry.id), entry);
}

/** Does nothing if the entry is not there. Its files are the caller's to remove. */
export async function removeEntry(draft: Draft, id: string): Promise<void> {
  const stored = await draft.read(entrySlot(id));
  if (stored) {
    draft.write(entrySlot(id), null);
    await draft.update(entryIdsSlot(storageMonthOf(stored)), ids =>
      ids.filter(other => other !== id),
    );
  }
}

export async function replaceAllEntries(
  draft: Draft,
  entries: DiaryEntry[],
): Promise<void> {
  for (const { id } of await readAllEntries(draft)) {
    await removeEntry(draft, id);
  }
  for (const entry of entries) {
    await putEntry(draft, entry);
  }
}

function storageMonthOf({ createdAt }: DiaryEntry): string {
  return localDateOf(createdAt, 'UTC').slice(0, 7);
}

async function include(draft: Draft, slot: Slot<string[]>, item: string) {
  const items = await draft.read(slot);
  if (!items.includes(item)) {
    draft.write(slot, [...items, item]);
  }
}
