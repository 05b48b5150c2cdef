import {
  loanFilesOfBorrower,
  loansOfBorrower,
  profileOf,
  useDocument,
  useList,
  userById,
} from '@lepta/client';
import { accountTail, LOAN_STATUSES } from '@lepta/domain';
import type { DraftName } from '@/stores/drafts';
import { useMe } from './useMe';

/**
 * A mark of what the server holds for a form, which changes when the form is sent from any device. It is
 * undefined while nothing is known, and null until the server has confirmed it.
 */
export function useDraftBasis(name: DraftName): string | null | undefined {
  const { id } = useMe();
  const user = useDocument(name === 'identity' ? userById(id) : null);
  const profile = useDocument(name === 'bank-account' ? profileOf(id) : null);
  const files = useList(name === 'payout-account' ? loanFilesOfBorrower(id) : null);
  const isOfApplication = name === 'application' || name === 'declared' || name === 'answers';
  const loans = useList(isOfApplication ? loansOfBorrower(id, LOAN_STATUSES) : null);
  const lastSent = loans.data && [loans.data.find(({ status }) => status !== 'draft')?.id];
  const held = {
    application: lastSent,
    declared: lastSent,
    answers: lastSent,
    identity: user.data && [user.data.kycSubmittedAt],
    'bank-account': profile.data && [profile.data.bankAccountChangedAt],
    'payout-account': files.data?.flatMap(({ payoutAccount, payoutAccountChangedAt }) =>
      payoutAccount ? [accountTail(payoutAccount.account), payoutAccountChangedAt] : [],
    ),
  }[name];
  const reads = [user, profile, files, loans];
  // The saved copy can be older than the draft, so only the server's answer may make a draft stale.
  if (held)
    return reads.every(({ fetchStatus, isError }) => fetchStatus === 'idle' && !isError) ? held.join() : null;
  return reads.some((query) => query.isPaused || query.failureCount > 0) ? null : undefined;
}
