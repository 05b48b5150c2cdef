export * from './contribution';
export * from './figures';
export * from './model';
export * from './position';
export * from './rate';
export * from './recovery';
export * from './search';
export * from './xirr';
