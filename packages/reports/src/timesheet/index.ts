// The writers are entries of their own, /html and /workbook, so they load only when used.
export { buildTimesheet, type TimesheetRequest } from './buildTimesheet';
export type { Wording } from './timesheet';
