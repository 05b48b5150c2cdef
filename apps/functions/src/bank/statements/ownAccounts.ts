import { banksOf, Refused, type StatementLine } from '@lepta/domain';
import type { Reader } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { accountHolder } from '../../transfers/owners';
import type { Statement } from '../statement';

/** Reads a statement of the operator's account, or of one that it had before. */
export async function readOwnStatement(
  work: Work,
  bytes: Uint8Array,
): Promise<Statement & { account: string }> {
  // Loaded here, since its encoding tables would slow every function's start.
  const { readStatement } = await import('../statement');
  const { account } = await accountHolder(work);
  try {
    return { ...readStatement(bytes, account), account };
  } catch (error) {
    if (!(error instanceof Refused) || error.refusal.reason !== 'statement-of-another-account') throw error;
    const other = error.refusal.account;
    if (!banksOf(await work.get('settings', 'operator')).some((bank) => bank.account === other)) throw error;
    return { ...readStatement(bytes, other), account: other };
  }
}

/** Money that the operator moves between its old and new accounts changes nobody's claim. */
export async function isOwnTransfer(reader: Reader, { counterparty }: StatementLine): Promise<boolean> {
  const banks = banksOf(await reader.get('settings', 'operator'));
  const own = banks.find(({ account }) => account === counterparty.account);
  // Two banks can give out one number.
  return banks.length > 1 && own !== undefined && [own.bik, ''].includes(counterparty.bik);
}
