export * from './figures';
export * from './model';
