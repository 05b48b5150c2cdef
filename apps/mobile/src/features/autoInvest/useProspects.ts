import { openLoans, useCommandQuery, useList } from '@lepta/client';
import { ANY_LOAN, isPublished, MAX_PROSPECTS, type Buyer, type Prospect } from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';

/** The open loans as they stand for the investor. The server is asked again when one opens, closes or is bought. */
export function useProspects({ wallet }: Buyer): Loadable<Prospect[]> {
  const open = useList({ ...openLoans(ANY_LOAN), limit: MAX_PROSPECTS });
  const ids = open.data?.map(({ id }) => id);
  const listed = useCommandQuery('listProspects', ids ? {} : null, [ids, wallet.reserved]);
  return loadedTogether(open, listed, (loans, prospects) => {
    const live = new Map(loans.filter(isPublished).map((loan) => [loan.id, loan]));
    return prospects.flatMap((prospect) => {
      const loan = live.get(prospect.loan.id);
      return loan ? { ...prospect, loan } : [];
    });
  });
}
