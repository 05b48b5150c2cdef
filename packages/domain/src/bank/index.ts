export * from './contract';
export * from './model';
export * from './payments';
export * from './reference';
export * from './repayment';
export * from './transfer';
