import type {
  FilePicker,
  TextFile,
} from '../../mobile/src/services/filePicker';

interface MemoryFilePicker extends FilePicker {
  /** What a pick gives: a file, a failure, or null for a cancel. */
  next: TextFile | Error | null;
}

export function createMemoryFilePicker(): MemoryFilePicker {
  const picker: MemoryFilePicker = {
    next: null,
    async pickCsv() {
      if (picker.next instanceof Error) {
        throw picker.next;
      }
      return picker.next;
    },
  };
  return picker;
}
