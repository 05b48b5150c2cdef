import { restructuringOffers, restructuringRequests, useCount } from '@lepta/client';
import { shortCompanyName, type Restructuring } from '@lepta/domain';
import { commonStrings, LoanStatusBadge, QueryContent, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link, Page, PagedTable, Queue, SectionTabs } from '../../components';
import { useToday } from '../../hooks';
import { ProposalWatch } from '../approvals/ProposalWatch';
import { RecordProposals } from '../approvals/RecordProposals';
import { useRecordsOf } from '../loanPreviews/PreviewedLoan';
import { DebtFigures } from '../loans/LoanFigures';
import { EndTalksButton } from './EndTalksButton';
import { PlanPreview } from './PlanPreview';
import { RestructuringCard } from './RestructuringCard';
import { restructuringStrings } from './strings';

function RequestDetail({ request }: { request: Restructuring }): ReactNode {
  return (
    <QueryContent query={useRecordsOf(request.id)}>
      {(records) => (
        <>
          <Row wrap gap={12}>
            <Link to={['Loan', { loanId: request.id }]}>{request.companyName}</Link>
            <LoanStatusBadge status={records.loan.status} />
          </Row>
          <DebtFigures records={records} />
          <RecordProposals subjectId={request.id} />
          <RestructuringCard loan={records.loan} />
          <PlanPreview records={records} term={request} />
        </>
      )}
    </QueryContent>
  );
}

function RequestsQueue(): ReactNode {
  const t = useStrings(restructuringStrings);
  const common = useStrings(commonStrings);
  const { day } = useFormat();
  return (
    <ProposalWatch>
      <Queue
        label={t('view.requests')}
        list={restructuringRequests()}
        row={({ companyName, months, updatedAt }) => ({
          title: shortCompanyName(companyName),
          caption: day(updatedAt),
          value: common('shortMonths', { months }),
        })}
        empty={{ state: 'success', title: t('noRequests'), hint: t('noRequestsHint') }}
        decidedBy={['declineRestructuring']}
        fate={({ id: loanId, status, reason }) => ({
          message: status === 'asked' ? '' : t(`fate.${status}`, { cause: reason ?? '' }),
          record: ['Loan', { loanId }],
        })}
      >
        {(request) => <RequestDetail request={request} />}
      </Queue>
    </ProposalWatch>
  );
}

function OffersTable(): ReactNode {
  const t = useStrings(restructuringStrings);
  const { numericDay } = useFormat();
  return (
    <PagedTable
      label={t('view.offers')}
      list={restructuringOffers(useToday())}
      csvName="restructuring-offers"
      empty={{ title: t('noOffers'), hint: t('noOffersHint') }}
      linkTo={({ id }) => ['Loan', { loanId: id }]}
      columns={[
        { title: t('borrower'), value: ({ companyName }) => shortCompanyName(companyName) },
        { title: t('months'), kind: 'number', value: ({ months }) => months },
        { title: t('holidayMonths'), kind: 'number', value: ({ holidayMonths }) => holidayMonths },
        { title: t('lastDay'), kind: 'code', value: ({ lastDay }) => lastDay && numericDay(lastDay) },
        { title: t('actions'), kind: 'code', cell: (offer) => <EndTalksButton talks={offer} /> },
      ]}
    />
  );
}

export function RestructuringsScreen(): ReactNode {
  const t = useStrings(restructuringStrings);
  return (
    <Page subtitle={t('subtitle')}>
      <SectionTabs
        views={[
          {
            value: 'requests',
            label: t('view.requests'),
            count: useCount(restructuringRequests()).data,
            content: <RequestsQueue />,
          },
          { value: 'offers', label: t('view.offers'), content: <OffersTable /> },
        ]}
      />
    </Page>
  );
}
