import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from 'react-native-fs';

/** The diary's photos and clips, each known by its bare file name. */
export interface AttachmentFiles {
  /** Moves a temporary file to where it lasts. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** Null if the file is not on this phone. */
  uriOf(name: string): Promise<string | null>;
  /** Does nothing if the file is not there. */
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

const FOLDER = `${DocumentDirectoryPath}/diary`;

const pathOf = (name: string) => `${FOLDER}/${name}`;

/** Where a new file can be written. */
export async function preparePath(name: string): Promise<string> {
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  return pathOf(name);
}

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const deviceAttachmentFiles: AttachmentFiles = {
  keep: async (temporaryUri, name) =>
    moveFile(decodeURIComponent(temporaryUri), await preparePath(name)),
  uriOf: async name =>
    (await exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null,
  remove: name => removeIfThere(pathOf(name)),
  removeAll: () => removeIfThere(FOLDER),
};
