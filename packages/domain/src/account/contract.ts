import { answers, direct, noInput } from '../commands/define';
import type { ClosingBlock } from './closing';

export type AccountRefusal = { reason: 'closing-blocked'; blocks: ClosingBlock[] };

export const accountCommands = {
  /** Tells an app whose call went unanswered that the server is back. */
  ping: direct('anyone', noInput),
  signOutEverywhere: direct('client', noInput),
  reviewClosing: direct('client', noInput, answers<ClosingBlock[]>()),
  closeAccount: direct('client', noInput),
};
