import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import type { Instant } from '../calendar';
import { answers, confirmed, documentId, once } from '../commands/define';
import { namedAccountInput, type HolderKind } from '../inputs';
import type { Tighter } from '../investing/contract';
import { kopecks, type Kopecks } from '../money';

export type WalletRefusal =
  | ({ reason: 'insufficient-balance'; available: Kopecks } & Tighter)
  | { reason: 'too-many-small-withdrawals'; retryAt: Instant }
  | { reason: 'no-bank-account' }
  | { reason: 'bank-account-refused' }
  | { reason: 'operator-account' }
  | { reason: 'not-own-account'; holder: HolderKind }
  | { reason: 'saved-account-unfit' }
  | { reason: 'payee-account-unfit'; payee: string }
  | { reason: 'nothing-left-behind' }
  | { reason: 'owner-left-no-account' };

export const walletCommands = {
  saveBankAccount: confirmed('investor', namedAccountInput, answers<null, BankDetails>()),
  withdraw: confirmed(
    'investor',
    z.object({ amount: kopecks }),
    answers<{ payoutId: string }, BankDetails & { amount: Kopecks }>(),
  ),
  /** Queues all that a closed wallet holds for the last account that its owner saved. */
  payClosedWallet: once(['treasury'], z.object({ userId: documentId }), answers<{ payoutId: string }>()),
};
