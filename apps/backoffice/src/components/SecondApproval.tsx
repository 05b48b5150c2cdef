import type { InputOf } from '@lepta/domain';
import { Banner, Row, useFailureText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useStaff } from '../hooks/useStaff';
import { CommandButton } from './CommandButton';
import { partStrings } from './strings';

type Proposal = 'Payment';

interface SecondApprovalProps {
  of: Proposal;
  proposedBy: string;
  subject: string;
  input: InputOf<`approve${Proposal}`>;
  wording: (key: 'approveMessage' | 'approved' | 'declineMessage' | 'declined') => string;
  /** What approving would do. */
  preview?: ReactNode;
}

/** The two answers to a proposal. Its author may only decline it. */
export function SecondApproval({
  of,
  proposedBy,
  subject,
  input,
  wording,
  preview,
}: SecondApprovalProps): ReactNode {
  const t = useStrings(partStrings);
  const failureText = useFailureText();
  const isOwn = useStaff().id === proposedBy;
  return (
    <>
      {isOwn && <Banner message={failureText({ reason: 'own-proposal' })} />}
      <Row wrap>
        {(['approve', 'decline'] as const).map((answer) => (
          <CommandButton
            key={answer}
            command={`${answer}${of}`}
            title={t(answer)}
            variant={answer === 'approve' ? 'filled' : 'danger'}
            disabled={answer === 'approve' && isOwn}
            subject={subject}
            message={wording(`${answer}Message`)}
            preview={() => answer === 'approve' && preview}
            input={() => input}
            done={wording(`${answer}d`)}
          />
        ))}
      </Row>
    </>
  );
}
