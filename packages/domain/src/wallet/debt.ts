import type { Kopecks } from '../money';
import type { Wallet } from './model';

type Balances = Pick<Wallet, 'available' | 'debt'>;

/** What can be withdrawn or invested. Credits are added without a read, so a debt may not have taken its part yet. */
export const spendable = ({ available, debt = 0 }: Balances): Kopecks => Math.max(0, available - debt);

/** What is left of a debt once the wallet's money has gone to it. */
export const stillOwed = ({ available, debt = 0 }: Balances): Kopecks => Math.max(0, debt - available);
