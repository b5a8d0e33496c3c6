import type { Attachment, DiaryEntry } from '@shiftworth/records';

export function attachmentsOf(entries: DiaryEntry[]): Attachment[] {
  return entries.flatMap(({ attachments }) => attachments);
}

export function mediaKeysOf(entries: DiaryEntry[]): string[] {
  return attachmentsOf(entries).flatMap(({ remoteKey }) => remoteKey ?? []);
}

export function fileNamesOf(entries: DiaryEntry[]): string[] {
  return attachmentsOf(entries).map(({ localPath }) => localPath);
}
