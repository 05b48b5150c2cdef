export * from './closing';
export * from './contract';
export * from './feed';
export * from './model';
