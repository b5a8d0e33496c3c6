export * from './layRotation';
export * from './starters';
export * from './templates';
export { DAY_MIN, minutesUntil, timeAfter } from './wallClock';
