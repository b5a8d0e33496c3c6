import { exists, unlink } from 'react-native-fs';

export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
