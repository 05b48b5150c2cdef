import type { Kopecks } from '../money';
import type { Receipt } from '../portfolio/model';
import { taxOwed } from '../tax/owed';
import { spendable } from '../wallet/debt';
import type { Wallet } from '../wallet/model';
import type { Gathered, StandingTerms } from './model';

/** The one place that says how much of a payment, made or expected, is income. */
export const gatheredFrom = ({
  principal,
  interest,
  charge = 0,
  tax = 0,
}: Omit<Receipt, 'date'>): Required<Gathered> => ({ principal, income: interest + charge - tax });

/** Tax that is settled later comes out of income too, and a refund adds to it. */
export const gatheredLess = (tax: Kopecks, { principal = 0, income = 0 }: Gathered = {}): Gathered => ({
  principal,
  income: Math.max(0, income - tax),
});

export const partSent = (
  sends: StandingTerms['sends'],
  { principal = 0, income = 0 }: Gathered = {},
): Kopecks => (sends === 'income' ? income : income + principal);

/** What is left of it when only so much remains. Principal is spent before income. */
export function gatheredWithin(most: Kopecks, { principal = 0, income = 0 }: Gathered = {}): Gathered {
  const kept = Math.min(income, most);
  return { principal: Math.min(principal, most - kept), income: kept };
}

/** What a standing withdrawal would send now. Its owner can still spend it by hand. */
export function earmarked(wallet: Wallet): Kopecks {
  if (!wallet.standing) return 0;
  const net = gatheredLess(taxOwed(wallet), wallet.gathered);
  return Math.min(partSent(wallet.standing, net), spendable(wallet));
}

/** What auto-invest may use, before its own reserve. */
export const unearmarked = (wallet: Wallet): Kopecks =>
  Math.max(0, spendable(wallet) - earmarked(wallet) - (wallet.cameBack ?? 0));

/** A new order starts from nothing, and a changed one keeps what both it and the old one send. */
export const gatheredUnder = (sends: StandingTerms['sends'], wallet: Wallet): Gathered =>
  gatheredWithin(Math.min(earmarked(wallet), partSent(sends, wallet.gathered)), wallet.gathered);
