import { backersOfLoan, holdersOfLoan, paymentsTo, readDocuments, useClient } from '@lepta/client';
import { nameOfClient, principalSold, type Loan, type LoanRecords, type Position } from '@lepta/domain';
import { ChoiceChips, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable, type Column } from '../../components';
import { useStaff, useUrlChoice } from '../../hooks';
import { ClientLink } from '../clients/ClientLink';
import { usePaymentColumns } from '../payments/columns';
import { EventsTable } from './EventsTable';
import { ScheduleTable } from './ScheduleTable';
import { loanFieldStrings, loanStrings } from './strings';

interface LoanTableProps {
  loan: Loan;
  label: string;
}

/** Before issue, those who have reserved. */
export function HoldersTable({ loan, ...table }: LoanTableProps): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const format = useFormat();
  const { firestore } = useClient();
  const shared = { ...table, csvName: 'holders', empty: { title: t('noInvestors') } };
  const who: Column<Pick<Position, 'investorId' | 'source' | 'createdAt'>>[] = [
    {
      title: t('investor'),
      cell: ({ investorId }) => <ClientLink userId={investorId} />,
      async lookUp(stakes) {
        const ids = stakes.map(({ investorId }) => investorId);
        const users = await readDocuments(firestore, 'users', ids);
        return ({ investorId }) => {
          const user = users.get(investorId);
          return user ? nameOfClient(user) : investorId;
        };
      },
    },
    { title: t('source'), value: ({ source }) => t(`sources.${source}`) },
    { title: t('date'), value: ({ createdAt }) => format.numericDay(createdAt) },
  ];
  if (loan.issuedAt === null)
    return (
      <PagedTable
        {...shared}
        list={backersOfLoan(loan.id)}
        columns={[...who, { title: field('amount'), kind: 'money', value: ({ amount }) => amount }]}
      />
    );
  return (
    <PagedTable
      {...shared}
      list={holdersOfLoan(loan.id)}
      columns={[
        ...who,
        {
          title: t('share'),
          kind: 'number',
          value: ({ lo, hi }) => format.percent((100 * (hi - lo)) / loan.amount, 4),
        },
        { title: t('price'), kind: 'money', value: ({ purchasePrice }) => purchasePrice },
        { title: t('principalSold'), kind: 'money', value: principalSold },
        {
          title: field('outstanding'),
          kind: 'money',
          value: ({ principalOutstanding }) => principalOutstanding,
        },
      ]}
    />
  );
}

function PaymentsTable({ loan, ...table }: LoanTableProps): ReactNode {
  return (
    <PagedTable
      {...table}
      list={paymentsTo(loan.id)}
      columns={usePaymentColumns()}
      csvName="loan-payments"
      empty={{ title: useStrings(loanStrings)('noPayments') }}
    />
  );
}

/** The tables of an issued loan, one at a time. */
export function LoanTables({ records }: { records: LoanRecords }): ReactNode {
  const t = useStrings(loanStrings);
  const seesPayments = useStaff().holds('treasury', 'credit');
  const names = (['schedule', 'events', 'holders', 'payments'] as const).filter(
    (name) => name !== 'payments' || seesPayments,
  );
  const [chosen, choose] = useUrlChoice('tab', names);
  const name = chosen ?? 'schedule';
  const options = names.map((value) => ({ value, label: t(`tab.${value}`) }));
  const label = t(`tab.${name}`);
  return (
    <>
      <ChoiceChips label={t('records')} options={options} value={name} onChange={choose} />
      {name === 'schedule' && <ScheduleTable records={records} label={label} />}
      {name === 'events' && <EventsTable records={records} label={label} />}
      {name === 'holders' && <HoldersTable loan={records.loan} label={label} />}
      {name === 'payments' && <PaymentsTable loan={records.loan} label={label} />}
    </>
  );
}
