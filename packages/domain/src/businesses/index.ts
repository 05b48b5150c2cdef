export * from './model';
export * from './record';
