import { applicationsInReview } from '@lepta/client';
import { shortCompanyName, type Loan } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue } from '../../components';
import { ApplicationReview } from './ApplicationReview';
import { QueueMarks } from './QueueMarks';
import { applicationsStrings } from './strings';

function fateOf({ status, publishedAt }: Loan): 'published' | 'rejected' | 'draft' | 'withdrawn' {
  if (publishedAt !== null) return 'published';
  return status === 'rejected' || status === 'draft' ? status : 'withdrawn';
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
          title: shortCompanyName(loan.companyName),
          caption: <QueueMarks loan={loan} />,
          value: format.compactMoney(loan.amount),
          valueCaption: format.day(loan.createdAt),
        })}
        empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
        decidedBy={['publishLoan', 'rejectApplication']}
        fate={(loan) => ({
          message: t(`fate.${fateOf(loan)}`, { cause: loan.rejectReason ?? '' }),
          record: ['Loan', { loanId: loan.id }],
        })}
      >
        {(loan) => <ApplicationReview loan={loan} />}
      </Queue>
    </Page>
  );
}
