export type StaffRefusal = never;

export const staffCommands = {};
