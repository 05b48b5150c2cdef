export * from './account';
export { valueByMonth } from './history';
export * from './model';
export * from './position';
export * from './tax';
