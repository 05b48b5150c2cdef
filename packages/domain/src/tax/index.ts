export * from './model';
export * from './owed';
export * from './periods';
export * from './residency';
export * from './scale';
