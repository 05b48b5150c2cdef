import { loanFilesOfBorrower, profileOf, useDocument, useList } from '@lepta/client';
import { accountTail } from '@lepta/domain';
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
  const held = {
    identity: [kycSubmittedAt],
    'bank-account': profile.data && [profile.data.bankAccountChangedAt],
    'payout-account': files.data?.flatMap(({ payoutAccount, payoutAccountChangedAt }) =>
      payoutAccount ? [accountTail(payoutAccount.account), payoutAccountChangedAt] : [],
    ),
  }[name];
  if (held) return held.join();
  return [profile, files].some((query) => query.isPaused || query.failureCount > 0) ? null : undefined;
}
