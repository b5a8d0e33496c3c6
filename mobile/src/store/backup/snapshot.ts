import type { z } from 'zod';
import type { Draft } from '../core/draft';
import type { SlotReader } from '../core/slot';
import { COLLECTIONS, type Collection } from './collections';

type CollectionName = keyof typeof COLLECTIONS;

/** Every record of every collection. */
export type Snapshot = {
  [Name in CollectionName]: z.infer<(typeof COLLECTIONS)[Name]['schema']>[];
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function emptySnapshot(): Snapshot {
  const lists = COLLECTION_NAMES.map(name => [name, []]);
  return Object.fromEntries(lists);
}

export async function readSnapshot(reader: SlotReader): Promise<Snapshot> {
  const lists = COLLECTION_NAMES.map(async name => [
    name,
    await COLLECTIONS[name].readAll(reader),
  ]);
  return Object.fromEntries(await Promise.all(lists));
}

export async function writeSnapshot(
  draft: Draft,
  snapshot: Snapshot,
): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const collection: Collection<unknown> = COLLECTIONS[name];
    await collection.replaceAll(draft, snapshot[name]);
  }
}
