import { loanById, pendingJobsOfLoan, useDocument, useList, useLoanRecords } from '@lepta/client';
import {
  holdsExcess,
  isIssued,
  isPublished,
  shortCompanyName,
  takesPayments,
  type Loan,
} from '@lepta/domain';
import {
  Badge,
  Button,
  Grid,
  LoanStatusBadge,
  QueryContent,
  RatingBadge,
  StateCard,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandWithReasonButton, Page } from '../../components';
import { useGo, useStaff, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { CreditFile } from '../applications/CreditFile';
import { ProposalWatch } from '../approvals/ProposalWatch';
import { RecordProposals } from '../approvals/RecordProposals';
import { AuditTrailButton } from '../auditTrail/AuditTrailButton';
import { JobsCard } from '../jobs/JobsCard';
import { PaymentForm } from '../payments/PaymentForm';
import { RestructuringCard } from '../restructurings/RestructuringCard';
import { CollectionCard } from './CollectionCard';
import { BorrowerCard, TermsCard } from './factCards';
import { LateChargeCard } from './LateChargeCard';
import { DebtFigures, RaiseFigures } from './LoanFigures';
import { HoldersTable, LoanTables } from './LoanTables';
import { OutcomeBanner } from './OutcomeBanner';
import { LoanPayoutCard, OverpaymentCard } from './payoutCards';
import { loanFieldStrings, loanStrings } from './strings';

function Actions({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const go = useGo();
  const { holds } = useStaff();
  const today = useToday();
  return (
    <>
      <LoanStatusBadge status={loan.status} />
      {loan.servicing?.standing.restructured && <Badge label={field('restructured')} tone="info" />}
      {loan.rating && <RatingBadge rating={loan.rating} />}
      <AuditTrailButton subject={loan.id} />
      {holds('credit') && loan.status === 'review' && (
        <Button title={t('openApplication')} onPress={() => go(['Applications', { item: loan.id }])} />
      )}
      {loan.status === 'fundraising' && (
        <CommandWithReasonButton
          command="stopFundraising"
          title={t('stop.title')}
          subject={loan.companyName}
          message={t('payout.cancelMessage')}
          hint={t('seenByBorrower')}
          input={({ cause }) => ({ loanId: loan.id, reason: cause })}
          done={t('stop.done')}
        />
      )}
      {takesPayments(loan, today) && (
        <PaymentForm
          to="loan"
          targetId={loan.id}
          subject={loan.companyName}
          title={t(loan.status === 'default' ? 'payment.recovery' : 'payment.repayment')}
        />
      )}
    </>
  );
}

export function LoanScreen({ route }: ScreenProps<'Loan'>): ReactNode {
  const t = useStrings(loanStrings);
  const query = useDocument(loanById(route.params.loanId));
  const jobs = useList(pendingJobsOfLoan(route.params.loanId)).data ?? [];
  const loan = query.data;
  const replay = useLoanRecords(loan && isIssued(loan) ? loan : null);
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
    <Page
      key={loan.id}
      title={shortCompanyName(loan.companyName)}
      subtitle={loan.purpose}
      actions={<Actions loan={loan} />}
    >
      {isIssued(loan) ? (
        <QueryContent query={replay}>{(records) => <DebtFigures records={records} />}</QueryContent>
      ) : (
        <RaiseFigures loan={loan} />
      )}
      <OutcomeBanner loan={loan} />
      <ProposalWatch>
        <RecordProposals subjectId={loan.id} />
      </ProposalWatch>
      {jobs.length > 0 && <JobsCard jobs={jobs} />}
      {loan.status === 'funded' && <LoanPayoutCard loan={loan} />}
      {isIssued(loan) && holdsExcess(loan) && <OverpaymentCard loan={loan} />}
      {isIssued(loan) && <CollectionCard loan={loan} />}
      {replay.data && <LateChargeCard records={replay.data} />}
      {isIssued(loan) && <RestructuringCard loan={loan} />}
      <Grid minWidth={380} gap={20}>
        <TermsCard loan={loan} />
        <BorrowerCard loan={loan} />
      </Grid>
      <CreditFile loan={loan} />
      {isPublished(loan) && !isIssued(loan) && <HoldersTable loan={loan} label={t('investors')} />}
      {replay.data && <LoanTables records={replay.data} />}
    </Page>
  );
}
