import { loanFilesOfBorrower, loansOfBorrower, profileOf, useDocument, useList } from '@lepta/client';
import { accountTail, LOAN_STATUSES } from '@lepta/domain';
import type { DraftName } from '@/stores/drafts';
import { useMe } from './useMe';

/**
 * A mark of what the server holds for a form, which changes when the form is sent from any device. It is
 * undefined while that is being read, and null if it cannot be.
 */
export function useDraftBasis(name: DraftName): string | null | undefined {
  const { id, kycSubmittedAt } = useMe();
  const profile = useDocument(name === 'bank-account' ? profileOf(id) : null);
  const files = useList(name === 'payout-account' ? loanFilesOfBorrower(id) : null);
  const isOfApplication = name === 'application' || name === 'declared' || name === 'answers';
  const loans = useList(isOfApplication ? loansOfBorrower(id, LOAN_STATUSES) : null);
  const lastSent = loans.data && [loans.data.find(({ status }) => status !== 'draft')?.id];
  const held = {
    application: lastSent,
    declared: lastSent,
    answers: lastSent,
    identity: [kycSubmittedAt],
    'bank-account': profile.data && [profile.data.bankAccountChangedAt],
    'payout-account': files.data?.flatMap(({ payoutAccount, payoutAccountChangedAt }) =>
      payoutAccount ? [accountTail(payoutAccount.account), payoutAccountChangedAt] : [],
    ),
  }[name];
  if (held) return held.join();
  return [profile, files, loans].some((query) => query.isPaused || query.failureCount > 0) ? null : undefined;
}
