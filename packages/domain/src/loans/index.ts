export * from './bill';
export * from './contract';
export * from './forms';
export * from './limits';
export * from './model';
export * from './newLoan';
export * from './progress';
export * from './terms';
