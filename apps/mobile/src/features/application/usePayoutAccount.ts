import { loanFileOf, loanFilesOfBorrower, useDocument, useList } from '@lepta/client';
import { faultOf, type BankDetails } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import { useMe } from '@/hooks';

/** The account that a loan is paid to. Its data is null until terms are accepted. */
export function usePayoutAccount(loanId: string): Loadable<BankDetails | null> {
  const { data, isError, isPaused, refetch } = useDocument(loanFileOf(loanId));
  return { data: data && data.payoutAccount, isError, isPaused, refetch };
}

/** The account of the borrower's newest loan that has one, unless it has proved wrong. */
export function useLastPayoutAccount(): BankDetails | null {
  const me = useMe();
  const loans = useMyLoans().data ?? [];
  const files = useList(loanFilesOfBorrower(me.id)).data ?? [];
  const last = loans
    .map(({ id }) => files.find((file) => file.id === id))
    .find((file) => file?.payoutAccount);
  return last?.payoutAccount && !last.payoutFailure && !faultOf(me.kind, last.payoutAccount)
    ? last.payoutAccount
    : null;
}
