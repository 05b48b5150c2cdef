export * from './auditEntry';
export * from './calendar';
export * from './contract';
export * from './model';
export * from './seen';
