export * from './dated';
export * from './fields';
export * from './job';
export * from './payRules';
export * from './settings';
export * from './shift';
