export type StatsRefusal = never;

export const statsCommands = {};
