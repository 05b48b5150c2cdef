export * from './contract';
export * from './figures';
export * from './model';
export * from './payer';
export * from './payments';
export * from './reference';
export * from './repayment';
export * from './transfer';
