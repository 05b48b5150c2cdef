export * from './CommandDialog';
export * from './FormDate';
export * from './ListScreen';
export * from './Screen';
export * from './SearchBox';
export * from './UnsavedGuard';
