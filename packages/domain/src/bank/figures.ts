import type { Kopecks } from '../money';
import { spendable, stillOwed } from '../wallet/debt';
import type { Wallet } from '../wallet/model';
import type { PaymentTarget } from './model';

/** Why crediting or reversing a payment needs a second member of staff. */
export type PaymentGround =
  'daily-limit' | 'not-the-owner' | 'payer-unknown' | 'not-the-borrower' | 'in-a-statement' | 'operator-pays';

/** Each figure is there only where the action bears on it. */
export interface PaymentFigures {
  /** How much of the payment stands credited. */
  credited?: Kopecks;
  paidOut?: Kopecks;
  wallet?: Kopecks;
  /** The client's withdrawals in flight. */
  withdrawals?: Kopecks;
  debt?: Kopecks;
  payoff?: Kopecks;
  operatorFunds?: Kopecks;
  operatorLoss?: Kopecks;
  /** This and `grounds` stand only in `after`. */
  target?: PaymentTarget;
  grounds?: PaymentGround[];
}

export type PaymentChange = Record<'before' | 'after', PaymentFigures>;

/** A wallet before and after so much is added to it, or if negative taken. */
export function walletChange(wallet: Wallet, amount: Kopecks): PaymentChange {
  const changed = { ...wallet, available: wallet.available + amount };
  const hasDebt = stillOwed(wallet) > 0 || stillOwed(changed) > 0;
  const figuresOf = (each: Wallet): PaymentFigures => ({
    wallet: spendable(each),
    ...(hasDebt && { debt: stillOwed(each) }),
  });
  return { before: figuresOf(wallet), after: figuresOf(changed) };
}

/** How a proposal names a payment. The operator's funds have no name. */
export const paymentTitle = (number: string, party: string): string =>
  [party, number && `№\u00a0${number}`].filter(Boolean).join(', ');
