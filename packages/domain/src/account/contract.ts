export type AccountRefusal = never;

export const accountCommands = {};
