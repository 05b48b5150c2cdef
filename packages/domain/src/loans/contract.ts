export type LoansRefusal = never;

export const loansCommands = {};
