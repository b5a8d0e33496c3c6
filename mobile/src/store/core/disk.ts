import { z } from 'zod';
import { FORMAT_VERSION } from '@shiftworth/records';
import { Failure } from '../../i18n/Failure';
import type { KeyValueStorage } from '../../services/storage';
import {
  readerOf,
  valueIn,
  type Slot,
  type SlotReader,
  type SlotValues,
} from './slot';

// SQLite on Android limits the variables in one query.
const KEYS_PER_READ = 500;

const formatSlot: Slot<number> = {
  key: 'format',
  schema: z.int(),
  empty: FORMAT_VERSION,
};

export async function readSlots(
  storage: KeyValueStorage,
  slots: Slot<unknown>[],
): Promise<SlotValues> {
  const values = new Map<string, unknown>();
  try {
    for (let at = 0; at < slots.length; at += KEYS_PER_READ) {
      const batch = slots.slice(at, at + KEYS_PER_READ);
      const texts = await storage.getMany(batch.map(({ key }) => key));
      for (const { key, schema, empty } of batch) {
        const text = texts[key] ?? null;
        values.set(key, text === null ? empty : schema.parse(JSON.parse(text)));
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
  values: SlotValues,
): Promise<void> {
  const texts = { [formatSlot.key]: JSON.stringify(FORMAT_VERSION) };
  for (const [key, value] of values) {
    texts[key] = JSON.stringify(value);
  }
  try {
    await storage.setMany(texts);
  } catch (cause) {
    throw new Failure('failures.notSaved', cause);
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
