export * from './cases';
export * from './contract';
export * from './model';
export * from './promises';
