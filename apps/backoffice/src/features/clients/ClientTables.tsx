import { allPositionsOf } from '@lepta/client';
import { principalSold, shortCompanyName, type Position, type User } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { type Column, PagedTable, SectionTabs } from '../../components';
import { useStaff } from '../../hooks';
import { AuditTable } from '../auditTrail/AuditTable';
import { auditStrings } from '../auditTrail/strings';
import { BorrowerLoans } from '../loans/BorrowerLoans';
import { loanFieldStrings, loanStrings } from '../loans/strings';
import { investingStrings } from './investingStrings';
import { InvestorHistory } from './InvestorMoney';
import { clientsStrings } from './strings';

function InvestorPositions({ userId }: { userId: string }): ReactNode {
  const t = useStrings(investingStrings);
  const client = useStrings(clientsStrings);
  const loan = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const format = useFormat();
  const columns: Column<Position>[] = [
    { title: client('loan'), value: ({ companyName }) => shortCompanyName(companyName) },
    { title: client('status'), value: ({ group }) => t(`group.${group}`) },
    { title: loan('source'), value: ({ source }) => loan(`sources.${source}`) },
    { title: t('bought'), kind: 'code', value: ({ purchasedAt }) => format.numericDay(purchasedAt) },
    { title: field('rate'), kind: 'number', value: ({ rate }) => format.percent(rate) },
    { title: loan('price'), kind: 'money', value: ({ purchasePrice }) => purchasePrice },
    { title: loan('principalSold'), kind: 'money', value: principalSold },
    { title: field('outstanding'), kind: 'money', value: ({ principalOutstanding }) => principalOutstanding },
  ];
  return (
    <PagedTable
      label={t('positions')}
      list={allPositionsOf(userId)}
      columns={columns}
      linkTo={({ loanId }) => ['Loan', { loanId }]}
      csvName="positions"
      empty={{ title: t('noPositions') }}
    />
  );
}

/** The lists on a client's page that this member of staff may read, one at a time. */
export function ClientTables({ user, hasWallet }: { user: User; hasWallet: boolean }): ReactNode {
  const t = useStrings(clientsStrings);
  const investing = useStrings(investingStrings);
  const loans = useStrings(loanStrings);
  const audit = useStrings(auditStrings);
  const readsTrail = useStaff().holds('compliance');
  const { id, role } = user;
  const [first, ...others] = [
    hasWallet && { value: 'history', label: t('history'), content: <InvestorHistory userId={id} /> },
    hasWallet && {
      value: 'positions',
      label: investing('positions'),
      content: <InvestorPositions userId={id} />,
    },
    role === 'borrower' && {
      value: 'loans',
      label: loans('ofBorrower'),
      content: <BorrowerLoans borrowerId={id} />,
    },
    readsTrail && {
      value: 'actions',
      label: audit('open'),
      content: (
        <AuditTable label={audit('open')} matching={{ subject: id }} empty={{ title: audit('none') }} />
      ),
    },
  ].filter((view) => view !== false);
  return first && others.length > 0 ? <SectionTabs views={[first, ...others]} /> : first?.content;
}
