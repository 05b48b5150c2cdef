import { applicationsInReview } from '@lepta/client';
import { reviewStageOf, shortCompanyName, type Loan } from '@lepta/domain';
import { Badge, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue } from '../../components';
import { ProposalWatch } from '../approvals/ProposalWatch';
import { RecordProposals } from '../approvals/RecordProposals';
import { BorrowerLoans } from '../loans/BorrowerLoans';
import { ApplicationCard } from './ApplicationCard';
import { applicationsStrings } from './strings';
import { TermsFormCard } from './TermsFormCard';

const STAGE_TONES = { review: 'warning', offered: 'neutral', accepted: 'success' } as const;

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
          caption: (
            <Badge label={t(`stage.${reviewStageOf(loan)}`)} tone={STAGE_TONES[reviewStageOf(loan)]} />
          ),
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
        {(loan) => (
          <>
            <ApplicationCard loan={loan} />
            <ProposalWatch>
              <RecordProposals subjectId={loan.id} />
            </ProposalWatch>
            <TermsFormCard loan={loan} />
            <BorrowerLoans borrowerId={loan.borrowerId} />
          </>
        )}
      </Queue>
    </Page>
  );
}
