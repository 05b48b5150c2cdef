export * from './contract';
export * from './model';
export * from './offers';
export * from './parts';
export * from './pricing';
export * from './proposal';
