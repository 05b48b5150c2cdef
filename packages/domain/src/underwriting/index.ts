export * from './contract';
export * from './figures';
export * from './model';
