import { MAX_FILE_BYTES, TimesheetError } from '@shiftworth/import';
import type { FilePicker } from '../../mobile/src/services/filePicker';

export const browserFilePicker: FilePicker = {
  async pickCsv() {
    const file = await choose();
    if (file && file.size > MAX_FILE_BYTES) {
      throw new TimesheetError('tooLarge');
    }
    return file && { name: file.name, text: await file.text() };
  },
};

function choose(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
