import {
  buildTimesheet,
  type TimesheetRequest,
  type Wording,
} from '@shiftworth/reports';
import { Failure } from '../../i18n/Failure';
import type { Documents } from '../../services/documents';

export const FILE_KINDS = ['pdf', 'xlsx'] as const;
export const STEPS = ['collecting', 'layingOut', 'saving'] as const;

export type FileKind = (typeof FILE_KINDS)[number];
export type Step = (typeof STEPS)[number];

interface Tools {
  documents: Documents;
  wording: Wording;
  announce(step: Step): Promise<void>;
}

/** Writes the report and returns its URI. */
export async function saveReport(
  kind: FileKind,
  request: TimesheetRequest,
  { documents, wording, announce }: Tools,
): Promise<string> {
  await announce('collecting');
  const timesheet = buildTimesheet(request, wording);
  await announce('layingOut');
  if (kind === 'pdf') {
    const { timesheetHtml, PAPER } = await import('@shiftworth/reports/html');
    const html = timesheetHtml(timesheet, wording);
    await announce('saving');
    return documents.savePdf(timesheet.fileName, html, PAPER).catch(explain);
  }
  const { timesheetWorkbook } = await import('@shiftworth/reports/workbook');
  const workbook = timesheetWorkbook(timesheet, wording);
  await announce('saving');
  return documents.saveWorkbook(timesheet.fileName, workbook).catch(explain);
}

function explain(error: unknown): never {
  throw new Failure('report.notWritten', error);
}
