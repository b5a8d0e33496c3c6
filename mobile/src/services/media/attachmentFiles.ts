import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  writeFile,
} from 'react-native-fs';
import { v4 as newId } from 'uuid';
import { pathOfUri, removeIfThere } from '../localFiles';

/** The diary's photos and clips, each known by its bare file name. */
export interface AttachmentFiles {
  /** Moves a temporary file to where it lasts. */
  keep(temporaryUri: string, name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Null if the file is not on this phone. */
  uriOf(name: string): Promise<string | null>;
  /** The file's content, in base64. */
  read(name: string): Promise<string>;
  /** The file appears whole or not at all. */
  write(name: string, base64: string): Promise<void>;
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

async function write(name: string, base64: string): Promise<void> {
  const unfinished = await preparePath(`${newId()}.part`);
  try {
    await writeFile(unfinished, base64, 'base64');
    await moveFile(unfinished, pathOf(name));
  } catch (error) {
    await removeIfThere(unfinished);
    // iOS will not move onto a file, as when a second download of it finished first.
    if (!(await exists(pathOf(name)))) {
      throw error;
    }
  }
}

export const deviceAttachmentFiles: AttachmentFiles = {
  keep: async (temporaryUri, name) =>
    moveFile(pathOfUri(temporaryUri), await preparePath(name)),
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  uriOf: async name =>
    (await exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null,
  read: name => readFile(pathOf(name), 'base64'),
  write,
  remove: name => removeIfThere(pathOf(name)),
  removeAll: () => removeIfThere(FOLDER),
};
