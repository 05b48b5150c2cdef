export * from './contract';
export * from './investment';
export * from './limits';
export * from './model';
