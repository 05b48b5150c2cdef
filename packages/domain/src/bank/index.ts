export * from './contract';
export * from './model';
export * from './reference';
export * from './transfer';
