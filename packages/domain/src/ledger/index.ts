export * from './accounts';
export * from './rows';
