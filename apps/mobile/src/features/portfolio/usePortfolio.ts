import { summaryOf, useDocument } from '@lepta/client';
import {
  emptyWallet,
  portfolioFigures,
  type Day,
  type PortfolioFigures,
  type Totals,
  type Wallet,
} from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';
import { useMe, useToday, useWallet } from '@/hooks';

export interface Portfolio extends PortfolioFigures {
  wallet: Wallet;
  totals: Totals;
  today: Day;
}

/** Every figure of Home and of Portfolio's overview, from two documents however many positions there are. */
export function usePortfolio(): Loadable<Portfolio> {
  const { id } = useMe();
  const today = useToday();
  return loadedTogether(useWallet(), useDocument(summaryOf(id)), (stored, summary) => {
    const wallet = stored ?? emptyWallet(id);
    const totals = summary ?? {};
    return { wallet, totals, today, ...portfolioFigures(wallet, totals, today) };
  });
}
