import { summaryOf, useCalendar, useDocument } from '@lepta/client';
import {
  emptyWallet,
  portfolioFigures,
  type Day,
  type PortfolioFigures,
  type Summary,
  type Wallet,
  type WorkingCalendar,
} from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';
import { useMemo } from 'react';
import { useMe, useToday, useWallet } from '@/hooks';

export interface Portfolio extends PortfolioFigures {
  wallet: Wallet;
  totals: Omit<Summary, 'id'>;
  today: Day;
  calendar: WorkingCalendar;
}

/** Every figure of Home and of Portfolio's overview, from three documents however many positions there are. */
export function usePortfolio(): Loadable<Portfolio> {
  const { id } = useMe();
  const today = useToday();
  const calendar = useCalendar();
  const documents = loadedTogether(useWallet(), useDocument(summaryOf(id)), (...both) => both);
  const [stored, summary] = documents.data ?? [];
  const data = useMemo(() => {
    if (stored === undefined) return undefined;
    const wallet = stored ?? emptyWallet(id);
    const totals = summary ?? {};
    return { wallet, totals, today, calendar, ...portfolioFigures(wallet, totals, today, calendar) };
  }, [id, stored, summary, today, calendar]);
  return { ...documents, data };
}
