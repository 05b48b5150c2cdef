export type MarketRefusal = never;

export const marketCommands = {};
