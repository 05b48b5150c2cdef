import { direct, noInput } from '../commands/define';

export type AccountRefusal = never;

export const accountCommands = {
  /** Tells an app whose call went unanswered that the server is back. */
  ping: direct('anyone', noInput),
};
