export * from './contract';
export * from './debt';
export * from './events';
export * from './interest';
export type { LoanChange, PaidInstallment } from './machine';
export * from './model';
export * from './schedule';
export * from './slices';
