import { z } from 'zod';
import { FORMAT_VERSION } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { KeyValueStorage } from '../../services/storage';
import {
  readerOf,
  valueIn,
  type Slot,
  type SlotEntries,
  type SlotReader,
} from './slot';

// SQLite on Android limits the variables in one query.
const KEYS_PER_READ = 500;

const formatSlot: Slot<number> = {
  key: 'format',
  schema: z.int(),
  empty: FORMAT_VERSION,
};

/** Gives the value that takes the place of a text that does not fit its slot. */
type StandIn = (slot: Slot<unknown>, text: string) => unknown;

export async function readSlots(
  storage: KeyValueStorage,
  slots: Slot<unknown>[],
  standIn?: StandIn,
): Promise<SlotEntries> {
  const values = new Map<string, unknown>();
  try {
    for (const batch of batchesOf(slots)) {
      const texts = await storage.getMany(batch.map(({ key }) => key));
      for (const slot of batch) {
        const text = texts[slot.key] ?? null;
        values.set(
          slot.key,
          text === null ? slot.empty : parse(slot, text, standIn),
        );
      }
    }
  } catch (cause) {
    throw new Failure('failures.unreadable', cause);
  }
  return values;
}

/** Reads storage itself each time, and remembers nothing. */
export function createDiskReader(storage: KeyValueStorage): SlotReader {
  return readerOf(slots => readSlots(storage, slots));
}

export async function writeSlots(
  storage: KeyValueStorage,
  values: SlotEntries,
): Promise<void> {
  const texts = { [formatSlot.key]: JSON.stringify(FORMAT_VERSION) };
  for (const [key, value] of values) {
    texts[key] = JSON.stringify(value);
  }
  try {
    await storage.setMany(texts);
  } catch (cause) {
    // A write that landed all the same must reach memory, or the next change would build on stale values.
    if (!(await isStored(storage, texts).catch(() => false))) {
      throw new Failure('failures.notSaved', cause);
    }
  }
}

export async function refuseNewerFormat(
  storage: KeyValueStorage,
): Promise<void> {
  if (
    valueIn(await readSlots(storage, [formatSlot]), formatSlot) > FORMAT_VERSION
  ) {
    throw new Failure('failures.newerFormat');
  }
}

function parse(slot: Slot<unknown>, text: string, standIn?: StandIn) {
  try {
    return slot.schema.parse(JSON.parse(text));
  } catch (error) {
    if (!standIn) {
      throw error;
    }
    return standIn(slot, text);
  }
}

async function isStored(
  storage: KeyValueStorage,
  texts: Record<string, string>,
) {
  for (const keys of batchesOf(Object.keys(texts))) {
    const stored = await storage.getMany(keys);
    if (keys.some(key => stored[key] !== texts[key])) {
      return false;
    }
  }
  return true;
}

function* batchesOf<T>(items: T[]): Generator<T[]> {
  for (let at = 0; at < items.length; at += KEYS_PER_READ) {
    yield items.slice(at, at + KEYS_PER_READ);
  }
}
