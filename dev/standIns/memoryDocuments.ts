import { createElement } from 'react';
import { Text } from 'react-native';
import type { Documents } from '../../mobile/src/services/documents';

/** Keeps files by name: a workbook as base64, and a PDF as the HTML it is printed from. */
export function createMemoryDocuments() {
  const files = new Map<string, string>();
  const shared: { name: string; content: string }[] = [];
  const faults = { diskFull: false, shareFails: false, shareCancelled: false };

  async function save(name: string, extension: string, content: string) {
    [...files.keys()]
      .filter(old => old.endsWith(extension))
      .forEach(old => files.delete(old));
    if (faults.diskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    files.set(name + extension, content);
    return name + extension;
  }

  const documents: Documents = {
    savePdf: (name, html) => save(name, '.pdf', html),
    saveWorkbook: (name, base64) => save(name, '.xlsx', base64),
    saveCalendar: (name, text) => save(name, '.ics', text),
    async share(name) {
      const content = files.get(name);
      if (faults.shareFails || content === undefined) {
        throw new Error(`Cannot share ${name}`);
      }
      if (!faults.shareCancelled) {
        shared.push({ name, content });
      }
    },
    clear: async () => files.clear(),
    PdfView: ({ uri }) => createElement(Text, null, uri),
  };
  return { ...documents, files, shared, faults };
}
