import type { User } from '../identity/model';
import type { Loan, LoanStatus } from '../loans/model';
import type { Kopecks } from '../money';
import { reservedOrHeld, spendable, stillOwed } from '../wallet/debt';
import type { Wallet } from '../wallet/model';

/** Something that must end before an account can be closed. */
export type ClosingBlock =
  | { kind: 'frozen' }
  | { kind: 'balance' | 'debt' | 'reserved' | 'payouts'; amount: Kopecks }
  | { kind: 'positions' | 'collections' | 'loans'; count: number };

/** What a client still has on the platform. */
interface Dealings {
  user: Pick<User, 'frozen'>;
  wallet: Pick<Wallet, 'available' | 'reserved' | 'held' | 'debt' | 'taxYears' | 'residentFrom'> | null;
  /** On its way to the bank. It comes back if the payment fails. */
  inFlight: Kopecks;
  activePositions: number;
  /** Defaulted positions that may still bring a recovery. */
  collections: number;
  loans: Pick<Loan, 'status' | 'servicing'>[];
}

const ENDED: readonly LoanStatus[] = ['draft', 'rejected', 'cancelled', 'repaid'];

export function closingBlocks({
  user,
  wallet,
  inFlight,
  activePositions,
  collections,
  loans,
}: Dealings): ClosingBlock[] {
  const unsettled = loans.filter(
    ({ status, servicing }) => !ENDED.includes(status) || servicing?.waiting || servicing?.lateCharge,
  );
  const figures = [
    { kind: 'balance', amount: wallet ? spendable(wallet) : 0 },
    { kind: 'debt', amount: wallet ? stillOwed(wallet) : 0 },
    { kind: 'reserved', amount: wallet ? reservedOrHeld(wallet) : 0 },
    { kind: 'payouts', amount: inFlight },
    { kind: 'positions', count: activePositions },
    { kind: 'collections', count: collections },
    { kind: 'loans', count: unsettled.length },
  ] as const;
  const blocks = figures.filter((block) => ('amount' in block ? block.amount : block.count) !== 0);
  return user.frozen ? [{ kind: 'frozen' }, ...blocks] : blocks;
}
