export type BankRefusal = never;

export const bankCommands = {};
