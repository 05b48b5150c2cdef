export * from './contract';
export * from './limits';
export * from './model';
export * from './newLoan';
