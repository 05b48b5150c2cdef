export * from './automatic';
export * from './contract';
export * from './debt';
export * from './model';
export * from './withdrawal';
export * from './withdrawalDetails';
