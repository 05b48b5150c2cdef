import type { Restructuring } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandWithReasonButton } from '../../components';
import { loanStrings } from '../loans/strings';
import { restructuringStrings } from './strings';

/** Declines a borrower's request, or takes back an offer. */
export function EndTalksButton({ talks }: { talks: Restructuring }): ReactNode {
  const t = useStrings(restructuringStrings);
  const loan = useStrings(loanStrings);
  const action = talks.status === 'asked' ? 'decline' : 'takeBack';
  return (
    <CommandWithReasonButton
      command="declineRestructuring"
      size="sm"
      title={t(`${action}.title`)}
      subject={talks.companyName}
      message={t('scheduleStays')}
      hint={loan('seenByBorrower')}
      seen={talks}
      input={({ cause }) => ({ loanId: talks.id, reason: cause })}
      done={t(`${action}.done`)}
    />
  );
}
