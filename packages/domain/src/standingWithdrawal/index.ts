export * from './contract';
export * from './gathered';
export * from './model';
export * from './turns';
