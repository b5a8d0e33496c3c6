export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const MESSAGES = {
  tooLarge: 'The file is over 20 MB. Export fewer dates at a time.',
  notCsv: 'The file is not a CSV. Export or save it as CSV.',
  notUtf8:
    'The file is not UTF-8 text. Open it in a spreadsheet and save it as "CSV UTF-8".',
  empty: 'The file has no rows of shifts.',
};

type TimesheetErrorCode = keyof typeof MESSAGES;

/** A refusal of the whole file. */
export class TimesheetError extends Error {
  readonly code: TimesheetErrorCode;

  constructor(code: TimesheetErrorCode) {
    super(MESSAGES[code]);
    this.code = code;
  }
}
