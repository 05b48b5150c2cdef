export * from './csv';
export * from './entries';
export * from './period';
