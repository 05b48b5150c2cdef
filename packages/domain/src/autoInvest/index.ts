export * from './blocks';
export * from './contract';
export * from './decide';
export * from './model';
export * from './plan';
export * from './strategy';
export * from './ticket';
