import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { stat } from 'react-native-fs';
import { MAX_FILE_BYTES, TimesheetError } from '@shiftworth/import';
import { pathOfUri, removeIfThere } from './localFiles';

export interface TextFile {
  name: string;
  text: string;
}

export interface FilePicker {
  /** Null if cancelled. A file over `MAX_FILE_BYTES` is refused unread, with a `TimesheetError`. */
  pickCsv(): Promise<TextFile | null>;
}

// Android reports whichever type the sender or the storage provider gave the file.
const ANDROID_TYPES = [
  'text/*',
  'application/csv',
  'application/x-csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const PLAIN_NAME = 'timesheet.csv';

export const deviceFilePicker: FilePicker = {
  async pickCsv() {
    const file = await choose();
    if (!file) {
      return null;
    }
    try {
      refuseLarge(file.size ?? 0);
      return { name: file.name ?? PLAIN_NAME, text: await readText(file.uri) };
    } finally {
      // iOS hands over a copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') {
        await removeIfThere(pathOfUri(file.uri));
      }
    }
  },
};

async function choose() {
  try {
    const [file] = await pick({
      type:
        Platform.OS === 'ios'
          ? [types.csv, types.plainText].flat()
          : ANDROID_TYPES,
    });
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function readText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PLAIN_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = pathOfUri(copy.localUri);
  try {
    // Some Android providers do not know a file's size until it is copied.
    refuseLarge((await stat(path)).size);
    // This decodes natively, where react-native-fs would freeze the screen.
    const text: unknown = await BlobUtil.fs.readFile(path, 'utf8');
    // iOS gives nothing for bytes that are not UTF-8.
    if (typeof text !== 'string') {
      throw new TimesheetError('notUtf8');
    }
    return text;
  } finally {
    // Each copy has a folder of its own.
    await removeIfThere(path.slice(0, path.lastIndexOf('/')));
  }
}

function refuseLarge(bytes: number) {
  if (bytes > MAX_FILE_BYTES) {
    throw new TimesheetError('tooLarge');
  }
}
