import { openLoans, useCommandQuery, useList } from '@lepta/client';
import {
  ANY_LOAN,
  isPublished,
  MAX_PROSPECTS,
  portfolioValue,
  type AutoProspect,
  type Buyer,
} from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';

/** The open loans as they stand for the investor. The server is asked again when they or the holdings change. */
export function useProspects({ wallet }: Buyer): Loadable<AutoProspect[]> {
  const open = useList({ ...openLoans(ANY_LOAN), limit: MAX_PROSPECTS });
  const ids = open.data?.map(({ id }) => id);
  const listed = useCommandQuery('listProspects', ids ? {} : null, [
    ids,
    wallet.reserved,
    portfolioValue(wallet),
  ]);
  return loadedTogether(open, listed, (loans, prospects) => {
    const live = new Map(loans.filter(isPublished).map((loan) => [loan.id, loan]));
    return prospects.flatMap((prospect) => {
      const loan = live.get(prospect.loan.id);
      return loan ? { ...prospect, loan } : [];
    });
  });
}
