import { applicationsInReview, loansOfBorrower, useList } from '@lepta/client';
import { LOAN_STATUSES, reviewStageOf, type Loan } from '@lepta/domain';
import { Badge, Heading, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue, Table } from '../../components';
import { useLoanColumns } from '../loans/useLoanColumns';
import { ApplicationCard } from './ApplicationCard';
import { applicationsStrings } from './strings';
import { TermsFormCard } from './TermsFormCard';

const STAGE_TONES = { review: 'warning', offered: 'neutral', accepted: 'success' } as const;

function CreditHistory({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationsStrings);
  const { amount, status, rating, outstanding, daysOverdue } = useLoanColumns();
  const others = useList(loansOfBorrower(loan.borrowerId, LOAN_STATUSES)).data?.filter(
    ({ id }) => id !== loan.id,
  );
  if (!others?.length) return null;
  return (
    <>
      <Heading title={t('history')} />
      <Table
        label={t('history')}
        items={others}
        columns={[amount, status, rating, outstanding, daysOverdue]}
        linkTo={({ id }) => ['Loan', { loanId: id }]}
      />
    </>
  );
}

export function ApplicationsScreen(): ReactNode {
  const t = useStrings(applicationsStrings);
  const format = useFormat();
  return (
    <Page subtitle={t('subtitle')}>
      <Queue
        label={t('queue')}
        list={applicationsInReview()}
        row={(loan) => ({
          title: loan.companyName,
          caption: (
            <Badge label={t(`stage.${reviewStageOf(loan)}`)} tone={STAGE_TONES[reviewStageOf(loan)]} />
          ),
          value: format.compactMoney(loan.amount),
          valueCaption: format.day(loan.createdAt),
        })}
        empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
      >
        {(loan) => (
          <>
            <ApplicationCard loan={loan} />
            <CreditHistory loan={loan} />
            <TermsFormCard key={loan.termsOfferedAt} loan={loan} />
          </>
        )}
      </Queue>
    </Page>
  );
}
