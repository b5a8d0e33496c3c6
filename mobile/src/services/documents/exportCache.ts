import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs';

/** Android can share from the cache only. */
const FOLDER = `${CachesDirectoryPath}/exports`;

/** Starts the name of a PDF while the printer still has it. */
export const DRAFT_NAME = 'export-draft';

/**
 * Has `write` fill a path, and returns its URI. Only the last file of the same
 * type goes: a mail draft may still be reading the PDF while the workbook is made.
 */
export async function replaceExport(
  name: string,
  extension: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const folder = `${FOLDER}/${extension}`;
  const path = `${folder}/${name}.${extension}`;
  await removeWithDrafts(folder);
  await mkdir(folder);
  await write(path);
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function clearExports(): Promise<void> {
  return removeWithDrafts(FOLDER);
}

/** A print that fails leaves its draft in the temporary folder. */
async function removeWithDrafts(folder: string) {
  if (await exists(folder)) {
    await unlink(folder);
  }
  const files = await readDir(TemporaryDirectoryPath);
  const drafts = files.filter(({ name }) => name.startsWith(DRAFT_NAME));
  await Promise.all(drafts.map(({ path }) => unlink(path)));
}
