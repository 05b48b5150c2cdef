export type IdentityRefusal = never;

export const identityCommands = {};
