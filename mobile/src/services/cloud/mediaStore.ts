import { ApiError, BACKUP_LIMITS, type Api } from '@shiftworth/api';

/** Files are base64. */
export interface MediaStore {
  put(key: string, file: string): Promise<void>;
  get(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

const { partCharacters, fileParts } = BACKUP_LIMITS;

/** Sends files through our own functions, in parts that each fit the timeout. */
export function createCloudMediaStore(api: Api): MediaStore {
  return {
    async put(key, file) {
      const parts = Math.max(Math.ceil(file.length / partCharacters), 1);
      if (parts > fileParts) {
        throw new ApiError('tooLarge');
      }
      for (let index = 0; index < parts; index++) {
        const data = file.slice(
          index * partCharacters,
          (index + 1) * partCharacters,
        );
        await api('mediaPut', { key, index, parts, data });
      }
    },
    async get(key) {
      const first = await api('mediaGet', { key, index: 0 });
      let file = first.data;
      for (let index = 1; index < first.parts; index++) {
        file += (await api('mediaGet', { key, index })).data;
      }
      return file;
    },
    async remove(key) {
      await api('mediaRemove', { key });
    },
  };
}
