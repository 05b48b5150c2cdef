import { moscowDay, yearOf, type Instant } from '../calendar';
import type { Buyer } from '../investing/limits';
import type { PublishedLoan } from '../loans/model';
import type { Kopecks } from '../money';
import { withReservedFor } from '../portfolio/exposure';
import type { Wallet } from '../wallet/model';
import { decideAutoPurchase, type Verdict } from './decide';
import type { AutoProspect, Strategy } from './model';

export interface AutoInvestPlan {
  steps: (AutoProspect & Verdict)[];
  /** The wallet after every purchase. */
  wallet: Wallet;
}

const afterReserving = (
  wallet: Wallet,
  { macroRating: macro, businessId }: PublishedLoan,
  year: number,
  amount: Kopecks,
): Wallet => ({
  ...wallet,
  available: wallet.available - amount,
  reserved: wallet.reserved + amount,
  reservedByMacro: { ...wallet.reservedByMacro, [macro]: wallet.reservedByMacro[macro] + amount },
  reservedByBusiness: withReservedFor(wallet, businessId, amount),
  investedByYear: { ...wallet.investedByYear, [year]: (wallet.investedByYear[year] ?? 0) + amount },
});

/** What one run over these loans would do, each decision seeing the purchases before it. */
export function planAutoInvest(
  strategy: Strategy,
  buyer: Buyer,
  prospects: readonly AutoProspect[],
  now: Instant,
): AutoInvestPlan {
  let { wallet } = buyer;
  const steps = prospects.map((prospect) => {
    const verdict = decideAutoPurchase(strategy, { ...buyer, wallet }, prospect, now);
    wallet = afterReserving(wallet, prospect.loan, yearOf(moscowDay(now)), verdict.amount);
    return { ...prospect, ...verdict };
  });
  return { steps, wallet };
}
