import { caseOfLoan, useDocument } from '@lepta/client';
import { daysOverdue, type CollectionCase, type IssuedLoan } from '@lepta/domain';
import { Badge, Card, DividedList, LabelValueRow, Row, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { listed } from '../../components';
import { useStaff, useToday } from '../../hooks';
import { AssignButton, FileButton, PrivateNoteButton } from './caseButtons';
import { PhoneLink } from './caseCells';
import { CaseHistory } from './CaseHistory';
import { LogCallButton } from './LogCallButton';
import { collectionsStrings } from './strings';

/** The private side of a loan's collection, for credit staff. It stays once the loan is cured. */
export function CaseCard({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(collectionsStrings);
  const { day, money } = useFormat();
  const isLate = daysOverdue(loan, useToday()) > 0;
  const item = useDocument(useStaff().holds('credit') ? caseOfLoan(loan.id) : null).data;
  const [calling, setCalling] = useState<CollectionCase | null>(null);
  if (!item) return null;
  const isOpen = item.stage !== 'closed';
  return (
    <Card title={t('card')} action={<Badge icon="lock-outline" label={t('staffOnly')} />} testID="case">
      {isOpen && (
        <DividedList>
          <LabelValueRow
            label={t('nextAction')}
            value={listed(t(`action.${item.nextAction}`), day(item.nextActionOn))}
            color={item.urgent ? 'error' : undefined}
          />
          <LabelValueRow label={t('call.owedToday')} value={money(item.owed)} />
          <LabelValueRow label={t('phone')} value={<PhoneLink item={item} />} />
          <LabelValueRow label={t('assignee')} value={item.assignee?.name ?? t('nobody')} />
        </DividedList>
      )}
      <Row wrap>
        {(isOpen || calling) && <LogCallButton item={item} onCalling={setCalling} />}
        <PrivateNoteButton item={item} />
        {isOpen && <AssignButton item={item} />}
        {isLate && <FileButton item={item} file="demand" />}
        {isLate && <FileButton item={item} file="register" />}
      </Row>
      <CaseHistory loanId={loan.id} />
    </Card>
  );
}
