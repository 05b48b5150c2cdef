export * from './IdentityCards';
export * from './strings';
