import { loanById, pendingJobsOfLoan, useDocument, useList } from '@lepta/client';
import { holdsExcess, isIssued, isPublished, takesPayments, type Loan } from '@lepta/domain';
import { Button, Grid, LoanStatusBadge, QueryContent, RatingBadge, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { useGo, useStaff, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { AuditTrailButton } from '../auditTrail/AuditTrailButton';
import { JobsCard } from '../jobs/JobsCard';
import { CollectionCard } from './CollectionCard';
import { BorrowerCard, TermsCard } from './factCards';
import { LoanFigures } from './LoanFigures';
import { LoanRecords } from './LoanRecords';
import { OutcomeBanner } from './OutcomeBanner';
import { LoanPayoutCard, OverpaymentCard } from './payoutCards';
import { RepaymentForm } from './RepaymentForm';
import { loanStrings } from './strings';

function Actions({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const go = useGo();
  const { holds } = useStaff();
  const today = useToday();
  return (
    <>
      <LoanStatusBadge status={loan.status} />
      {loan.rating && <RatingBadge rating={loan.rating} />}
      <AuditTrailButton subject={loan.id} />
      {holds('credit') && loan.status === 'review' && (
        <Button title={t('openApplication')} onPress={() => go(['Applications', { item: loan.id }])} />
      )}
      {takesPayments(loan, today) && <RepaymentForm loan={loan} />}
    </>
  );
}

export function LoanScreen({ route }: ScreenProps<'Loan'>): ReactNode {
  const t = useStrings(loanStrings);
  const query = useDocument(loanById(route.params.loanId));
  const jobs = useList(pendingJobsOfLoan(route.params.loanId)).data ?? [];
  const loan = query.data;
  if (!loan) {
    return (
      <Page>
        <QueryContent query={query}>
          {() => <StateCard icon="file-search-outline" title={t('missing')} />}
        </QueryContent>
      </Page>
    );
  }
  return (
    <Page key={loan.id} title={loan.companyName} subtitle={loan.purpose} actions={<Actions loan={loan} />}>
      <LoanFigures loan={loan} />
      <OutcomeBanner loan={loan} />
      {jobs.length > 0 && <JobsCard jobs={jobs} />}
      {loan.status === 'funded' && <LoanPayoutCard loan={loan} />}
      {isIssued(loan) && holdsExcess(loan) && <OverpaymentCard loan={loan} />}
      {isIssued(loan) && <CollectionCard loan={loan} />}
      <Grid minWidth={380} gap={20}>
        <TermsCard loan={loan} />
        <BorrowerCard loan={loan} />
      </Grid>
      {isPublished(loan) && <LoanRecords loan={loan} />}
    </Page>
  );
}
