import type { ComponentType } from 'react';
import { moveFile, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { clearExports, DRAFT_NAME, replaceExport } from './exportCache';
import { PdfView, type PdfViewProps } from './PdfView';

/** In points. */
interface Paper {
  width: number;
  height: number;
}

/** Exported files. Saving one returns its URI and removes the last of its type. */
export interface Documents {
  savePdf(name: string, html: string, paper: Paper): Promise<string>;
  saveWorkbook(name: string, base64: string): Promise<string>;
  saveCalendar(name: string, text: string): Promise<string>;
  /** Opens the share sheet. Closing it is no error. */
  share(uri: string): Promise<void>;
  /** Removes every exported file. */
  clear(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
}

export function createDeviceDocuments(): Documents {
  return {
    savePdf: (name, html, paper) =>
      replaceExport(name, 'pdf', async path =>
        moveFile(await print(html, paper), path),
      ),
    saveWorkbook: (name, base64) =>
      replaceExport(name, 'xlsx', path => writeFile(path, base64, 'base64')),
    saveCalendar: (name, text) =>
      replaceExport(name, 'ics', path => writeFile(path, text, 'utf8')),
    async share(uri) {
      await Share.open({ url: uri, failOnCancel: false });
    },
    clear: clearExports,
    PdfView,
  };
}

async function print(html: string, paper: Paper): Promise<string> {
  const { generatePDF } = await import('react-native-html-to-pdf');
  const { filePath } = await generatePDF({
    ...paper,
    html,
    fileName: DRAFT_NAME,
    // Left alone, iOS adds a margin and tints the paper.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  return filePath;
}
