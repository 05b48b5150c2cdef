import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { answers, confirmed } from '../commands/define';
import { bankDetailsInput } from '../inputs';
import { kopecks, type Kopecks } from '../money';

export type WalletRefusal =
  | { reason: 'insufficient-balance'; available: Kopecks }
  | { reason: 'no-bank-account' }
  | { reason: 'operator-account' };

export const walletCommands = {
  saveBankAccount: confirmed('investor', bankDetailsInput, answers<null, BankDetails>()),
  withdraw: confirmed(
    'investor',
    z.object({ amount: kopecks }),
    answers<{ payoutId: string }, BankDetails & { amount: Kopecks }>(),
  ),
};
