export * from './contract';
export * from './model';
export * from './register';
export * from './texts';
