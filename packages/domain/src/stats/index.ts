export * from './figures';
export * from './model';
export * from './risk';
