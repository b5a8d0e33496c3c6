export { filterShifts, isSameFilter } from './filterShifts';
export { groupShifts, type GroupUnit, type ShiftGroup } from './groupShifts';
export * from './payslip';
export * from './rota';
export { roundingDifference } from './roundingDifference';
export { splitByJob } from './splitByJob';
export * from './stats';
export * from './timesheet';
export { wordSearch } from './wordSearch';
