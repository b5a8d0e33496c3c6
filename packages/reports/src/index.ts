export { filterShifts, isSameFilter } from './filterShifts';
export { groupShifts, type GroupUnit, type ShiftGroup } from './groupShifts';
export { splitByJob } from './splitByJob';
