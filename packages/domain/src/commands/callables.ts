import { isForStaff } from './define';
import { commands, type CommandName } from './map';

/** The nine that outside programs call by name, and three that need a size of their own. */
const OWN_CALLABLES = [
  'requestCode',
  'verifyCode',
  'submitKyc',
  'applyForLoan',
  'invest',
  'placeAutoInvest',
  'listOffer',
  'buyOffer',
  'withdraw',
  'renderPaper',
  'uploadStatement',
  'addBorrowerStatement',
] as const satisfies CommandName[];

/** `client` and `staff` take every other command, as `{ command, ...input }`. */
export const CALLABLES = [...OWN_CALLABLES, 'client', 'staff'] as const;
export type CallableName = (typeof CALLABLES)[number];

export const callableOf = (name: CommandName): CallableName =>
  OWN_CALLABLES.find((own) => own === name) ?? (isForStaff(commands[name].access) ? 'staff' : 'client');
