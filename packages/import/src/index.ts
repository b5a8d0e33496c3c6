export { readTimesheet } from './readTimesheet';
export * from './TimesheetError';
export * from './types';
