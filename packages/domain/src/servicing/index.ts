export * from './contract';
export * from './debt';
export * from './events';
export * from './interest';
export type { LoanChange } from './machine';
export * from './model';
export * from './schedule';
export * from './slices';
