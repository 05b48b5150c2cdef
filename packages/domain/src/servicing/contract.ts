export type ServicingRefusal = never;

export const servicingCommands = {};
