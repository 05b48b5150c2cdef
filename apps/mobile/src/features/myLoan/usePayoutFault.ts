import type { LoanFile } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { useAccountFault, type AccountFault } from '@/hooks';
import { myLoanStrings } from './strings';

/** Why money that is due to the borrower waits for them: a transfer has failed, or none can be ordered. */
export function usePayoutFault(file: LoanFile | null | undefined): AccountFault | null {
  const t = useStrings(myLoanStrings);
  const fault = useAccountFault(file?.payoutAccount);
  return file?.payoutFailure ? { title: t('payoutFailed'), message: file.payoutFailure } : fault;
}
