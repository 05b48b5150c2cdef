import type { Kopecks } from '../money';
import type { Wallet } from './model';

type Balances = Pick<Wallet, 'available' | 'debt'>;

/** What can be withdrawn or invested. Credits are added without a read, so a debt may not have taken its part yet. */
export const spendable = ({ available, debt = 0 }: Balances): Kopecks => Math.max(0, available - debt);

/** What is left of a debt once the wallet's money has gone to it. */
export const stillOwed = ({ available, debt = 0 }: Balances): Kopecks => Math.max(0, debt - available);

/** The investor's money that is neither free nor lent yet: reservations, and what a basket may still spend. */
export const reservedOrHeld = ({ reserved, held = 0 }: Pick<Wallet, 'reserved' | 'held'>): Kopecks =>
  reserved + held;
