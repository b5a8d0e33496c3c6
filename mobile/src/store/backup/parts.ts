import { z } from 'zod';
import { BACKUP_LIMITS } from '@shiftworth/api';
import { Failure } from '../../i18n/Failure';
import { mediaKeysOf } from '../diary/attachmentsOf';
import { COLLECTIONS } from './collections';
import { COLLECTION_NAMES, type Snapshot } from './snapshot';

interface Part {
  /** A JSON list of `[collection, record]` pairs. */
  data: string;
  mediaKeys: string[];
  /** Its share of all the records, from 0 to 1. */
  share: number;
}

const rowsSchema = z.array(z.tuple([z.string(), z.unknown()]));

/** Makes each part only when it is asked for, so the app stays responsive in between. */
export function* partsOf(snapshot: Snapshot): Generator<Part> {
  let rows: string[] = [];
  let mediaKeys: string[] = [];
  let length = 0;
  const total = Object.values(snapshot).flat().length;
  const part = () => ({
    data: `[${rows.join(',')}]`,
    mediaKeys,
    share: rows.length / total,
  });

  for (const name of COLLECTION_NAMES) {
    for (const record of snapshot[name]) {
      const row = JSON.stringify([name, record]);
      if (length + row.length + '[]'.length > BACKUP_LIMITS.partCharacters) {
        yield part();
        [rows, mediaKeys, length] = [[], [], 0];
      }
      rows.push(row);
      length += row.length + ','.length;
      if ('attachments' in record) {
        mediaKeys.push(...mediaKeysOf([record]));
      }
    }
  }
  yield part();
}

/** Checks a part's records against their schemas, and adds them to the snapshot. */
export function addPart(snapshot: Snapshot, data: string): void {
  try {
    for (const [label, record] of rowsSchema.parse(JSON.parse(data))) {
      const name = COLLECTION_NAMES.find(known => known === label);
      if (!name) {
        throw new Failure('backup.refusals.newer');
      }
      const records: unknown[] = snapshot[name];
      records.push(COLLECTIONS[name].schema.parse(record));
    }
  } catch (cause) {
    throw cause instanceof Failure
      ? cause
      : new Failure('backup.refusals.corrupt', cause);
  }
}
