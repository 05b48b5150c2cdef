export * from './CommandDialog';
export * from './FormDate';
export * from './ListScreen';
export * from './MoneyButton';
export * from './MoneySheet';
export * from './Screen';
export * from './UnsavedGuard';
