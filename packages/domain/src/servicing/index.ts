export * from './contract';
export * from './model';
export * from './interest';
export * from './schedule';
export * from './slices';
