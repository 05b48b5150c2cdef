import type { Instant } from '@lepta/domain';
import { Card, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, CommandWithReasonButton, Link } from '../../components';
import { clientsStrings } from './strings';

interface DecisionCardProps {
  about: 'Kyc' | 'Qualification';
  userId: string;
  name: string;
  /** In what capacity, or on what ground, they apply. */
  basis: string;
  sentAt: Instant;
  children: ReactNode;
}

/** Something that a client has applied for, with the two answers to it. */
export function DecisionCard({ about, userId, name, basis, sentAt, children }: DecisionCardProps): ReactNode {
  const t = useStrings(clientsStrings);
  const seen = about === 'Kyc' ? { kycSubmittedAt: sentAt } : { submittedAt: sentAt };
  return (
    <Card
      title={name}
      subtitle={t(`decision.${about}.sent`, { basis, at: sentAt })}
      action={<Link to={['Client', { userId }]}>{t('decision.openClient')}</Link>}
    >
      {children}
      <Row wrap>
        <CommandButton
          command={`approve${about}`}
          title={t(`decision.${about}.approve`)}
          subject={name}
          seen={seen}
          message={t(`decision.${about}.message`)}
          input={() => ({ userId })}
          done={t(`decision.${about}.approved`)}
        />
        <CommandWithReasonButton
          command={`reject${about}`}
          title={t('decision.reject')}
          subject={name}
          seen={seen}
          hint={t('decision.rejectHint')}
          input={({ cause }) => ({ userId, cause })}
          done={t(`decision.${about}.rejected`)}
        />
      </Row>
    </Card>
  );
}
