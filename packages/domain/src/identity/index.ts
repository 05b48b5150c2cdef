export * from './contract';
export * from './hold';
export * from './kyc';
export * from './model';
export * from './newUser';
export * from './proprietor';
export * from './search';
export * from './written';
