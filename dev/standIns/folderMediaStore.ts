import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@shiftworth/api';
import type { MediaStore } from '../../mobile/src/services/cloud/mediaStore';

/** Keeps files in a local folder. Every call fails while `failing` is set. */
export function createFolderMediaStore(folder: string) {
  function reach(key: string): string {
    if (store.failing) {
      throw new ApiError('serverFault');
    }
    return path.join(folder, encodeURIComponent(key));
  }

  const store: MediaStore & { failing: boolean } = {
    failing: false,
    put: async (key, file) => writeFile(reach(key), file, 'base64'),
    async get(key) {
      if (!existsSync(reach(key))) {
        throw new ApiError('notFound');
      }
      return readFile(reach(key), 'base64');
    },
    remove: async key => rm(reach(key), { force: true }),
  };
  return store;
}
