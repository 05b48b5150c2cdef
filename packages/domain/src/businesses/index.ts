export * from './conduct';
export * from './contract';
export * from './model';
export * from './record';
export * from './turnover';
