export type InvestingRefusal = never;

export const investingCommands = {};
