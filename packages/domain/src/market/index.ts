export * from './contract';
export * from './model';
export * from './offers';
export * from './pricing';
