import type { Instant } from '@shiftworth/records';
import { accountOf } from '../accounts';
import { collection } from '../database';

export interface StoredFile {
  state: 'open' | 'whole' | 'dropped';
  /** The size of each part, or 0 until it arrives. */
  partBytes: number[];
  /** What the file takes from the quota. */
  bytes: number;
  /** Until then it stays, even if no backup refers to it. */
  sparedUntil: Instant;
}

export function filesOf(userId: string) {
  return collection<StoredFile>(`${accountOf(userId).path}/files`);
}
