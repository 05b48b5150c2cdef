import { loanById, reservationIn, useDocument } from '@lepta/client';
import { isPublished, type Prospect } from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';
import { useLinkedDocument, useMe } from '@/hooks';

/** A published loan with the investor's reservation, live. Only the server can tell whose own loan it is. */
export function useProspect(loanId: string): Loadable<Prospect | null> {
  const loan = useLinkedDocument(loanById(loanId));
  const mine = useDocument(reservationIn(loanId, useMe().id));
  return loadedTogether(loan, mine, (found, reservation) =>
    found && isPublished(found) ? { loan: found, own: false, reservation } : null,
  );
}
