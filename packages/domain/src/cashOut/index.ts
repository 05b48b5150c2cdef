export * from './contract';
export * from './course';
export * from './model';
