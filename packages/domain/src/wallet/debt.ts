import type { Kopecks } from '../money';
import { taxOwed } from '../tax/owed';
import type { Wallet } from './model';

type Balances = Pick<Wallet, 'available' | 'debt' | 'taxYears' | 'residentFrom'>;

/** Credits are added without a read, so neither a debt nor the exact tax may have taken its part yet. */
const onceSettled = (wallet: Balances): Kopecks =>
  wallet.available - Math.min(taxOwed(wallet), Math.max(0, wallet.available));

/** What can be withdrawn or invested. */
export const spendable = (wallet: Balances): Kopecks => Math.max(0, onceSettled(wallet) - (wallet.debt ?? 0));

/** What is left of a debt once the wallet's money has gone to it. */
export const stillOwed = (wallet: Balances): Kopecks => Math.max(0, (wallet.debt ?? 0) - onceSettled(wallet));

/** The investor's money that is neither free nor lent yet: reservations, and what a basket may still spend. */
export const reservedOrHeld = ({ reserved, held = 0 }: Pick<Wallet, 'reserved' | 'held'>): Kopecks =>
  reserved + held;
