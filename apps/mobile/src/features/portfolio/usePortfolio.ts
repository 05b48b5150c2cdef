import { useCalendar } from '@lepta/client';
import {
  emptyWallet,
  portfolioFigures,
  type Day,
  type PortfolioFigures,
  type Summary,
  type User,
  type Wallet,
  type WorkingCalendar,
} from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';
import { shared, useMe, useSummary, useToday, useWallet } from '@/hooks';

export interface Portfolio extends PortfolioFigures {
  wallet: Wallet;
  totals: Omit<Summary, 'id'>;
  today: Day;
  calendar: WorkingCalendar;
}

const portfolioOf = shared(
  (
    me: User,
    stored: Wallet | null,
    summary: Summary | null,
    today: Day,
    calendar: WorkingCalendar,
  ): Portfolio => {
    const wallet = stored ?? emptyWallet(me.id);
    const totals = summary ?? {};
    return { wallet, totals, today, calendar, ...portfolioFigures(wallet, totals, today, calendar) };
  },
);

/** Every figure of Home and of Portfolio's overview, from four documents however many positions there are. */
export function usePortfolio(): Loadable<Portfolio> {
  const me = useMe();
  const today = useToday();
  const calendar = useCalendar();
  return loadedTogether(useWallet(), useSummary(), (wallet, summary) =>
    portfolioOf(me, wallet, summary, today, calendar),
  );
}
