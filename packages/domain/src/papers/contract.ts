export type PapersRefusal = never;

export const papersCommands = {};
