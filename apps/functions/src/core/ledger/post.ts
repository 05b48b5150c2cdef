import assert from 'node:assert';
import {
  ACCOUNT_KINDS,
  gatheredWithin,
  isUnfolded,
  placeOf,
  taxPeriodOf,
  type Account,
  type Kopecks,
  type Transaction,
} from '@lepta/domain';
import { newId } from '../store/ids';
import type { Work } from '../store/work';
import { ledgerTotalsOf } from './summedRows';

export type Entry = Pick<Transaction, 'type' | 'amount' | 'from' | 'to'> &
  Partial<
    Pick<Transaction, 'id' | 'loanId' | 'positionId' | 'companyName' | 'linkedId' | 'status' | 'tax'>
  > & {
    /** It takes part of what this commit credits to the same wallet, which therefore need not be read. */
    fromCredit?: true;
  };

function adjust(work: Work, account: Account, change: Kopecks, fromCredit?: true): void {
  const { kind, id } = placeOf(account);
  const { collection, field } = ACCOUNT_KINDS[kind];
  work.add(collection, id, { [field]: change });
  if (change > 0 || fromCredit || collection !== 'wallets') return;

  const wallet = work.peek(collection, id);
  // A held reservation vouches for reserved money. Nothing vouches for available money but the wallet.
  assert(
    wallet ? (wallet[field] ?? 0) >= 0 : kind === 'reserved',
    `${account} would be overdrawn, or was not read`,
  );
  if (!wallet || kind !== 'available') return;
  // What has been spent no longer waits for a withdrawal, or a later deposit would take its place.
  const { available, standing, gathered, cameBack = 0 } = wallet;
  if (standing) work.update('wallets', id, { gathered: gatheredWithin(available, gathered) });
  if (cameBack > available) work.update('wallets', id, { cameBack: available });
}

/** Drafts a row together with both balances, and returns its id. Nothing else changes a balance. */
export function post(work: Work, entry: Entry): string {
  const { id = newId(), type, amount, from, to } = entry;
  assert(Number.isSafeInteger(amount) && amount > 0, `${amount} is not a positive number of kopecks`);
  const wallets = [from, to].map(placeOf).filter(({ kind }) => kind === 'available');
  assert(from !== to && wallets.length < 2, 'A row joins two accounts, and belongs to one history at most');

  const row: Transaction = {
    id,
    type,
    amount,
    from,
    to,
    loanId: entry.loanId ?? null,
    positionId: entry.positionId ?? null,
    companyName: entry.companyName ?? null,
    linkedId: entry.linkedId ?? null,
    status: entry.status ?? 'done',
    userId: wallets[0]?.id ?? null,
    ...(entry.tax !== undefined && { tax: entry.tax, taxPeriodId: taxPeriodOf(work.today).id }),
    day: work.today,
    createdAt: work.now,
  };
  if (isUnfolded(row)) row.unfolded = true;
  work.create('transactions', row);
  adjust(work, from, -amount, entry.fromCredit);
  adjust(work, to, amount);
  for (const [userId, totals] of ledgerTotalsOf(row)) work.add('summaries', userId, totals);
  return id;
}

/** For fees and shares, which may come to nothing. */
export function postUnlessZero(work: Work, entry: Entry): void {
  if (entry.amount !== 0) post(work, entry);
}

/** Records how a pending row ended. The money itself moves on in a linked row. */
export function conclude(work: Work, rowId: string, status: 'done' | 'failed'): void {
  work.update('transactions', rowId, { status });
}
