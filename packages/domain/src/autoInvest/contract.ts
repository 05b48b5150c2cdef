export type AutoInvestRefusal = never;

export const autoInvestCommands = {};
