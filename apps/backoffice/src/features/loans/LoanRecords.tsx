import {
  backersOfLoan,
  holdersOfLoan,
  paymentsTo,
  readDocuments,
  scheduleOf,
  useClient,
} from '@lepta/client';
import { LOAN_LIMITS, nameOfClient, totalOf, type Loan, type Position } from '@lepta/domain';
import { Badge, ChoiceChips, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable, type Column } from '../../components';
import { useStaff, useUrlChoice } from '../../hooks';
import { ClientLink } from '../clients/ClientLink';
import { usePaymentColumns } from '../payments/columns';
import { loanFieldStrings, loanStrings } from './strings';

interface RecordsProps {
  loan: Loan;
  label: string;
  filters?: ReactNode;
}

const INSTALLMENT_TONES = {
  scheduled: 'neutral',
  paid: 'success',
  late: 'warning',
  written_off: 'error',
} as const;

function Schedule({ loan, ...table }: RecordsProps): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const { numericDay } = useFormat();
  return (
    <PagedTable
      {...table}
      list={{ ...scheduleOf(loan), limit: LOAN_LIMITS.termMonths.max + 1 }}
      csvName="schedule"
      columns={[
        { title: t('number'), value: ({ number }) => number },
        { title: field('dueDate'), value: ({ dueDate }) => numericDay(dueDate) },
        {
          title: field('status'),
          value: ({ status }) => t(`installment.${status}`),
          cell: ({ status }) => <Badge label={t(`installment.${status}`)} tone={INSTALLMENT_TONES[status]} />,
        },
        { title: t('paidAt'), value: ({ paidAt }) => paidAt && numericDay(paidAt) },
        { title: field('principal'), kind: 'money', value: ({ principal }) => principal },
        { title: field('interest'), kind: 'money', value: ({ interest }) => interest },
        { title: field('total'), kind: 'money', value: totalOf },
      ]}
    />
  );
}

function Holders({ loan, ...table }: RecordsProps): ReactNode {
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
        {
          title: field('outstanding'),
          kind: 'money',
          value: ({ principalOutstanding }) => principalOutstanding,
        },
      ]}
    />
  );
}

function Payments({ loan, ...table }: RecordsProps): ReactNode {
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

const TABLES = { schedule: Schedule, holders: Holders, payments: Payments };

/** The tables of a published loan, one at a time. */
export function LoanRecords({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const seesPayments = useStaff().holds('treasury', 'credit');
  const names = (['schedule', 'holders', 'payments'] as const).filter(
    (name) => name !== 'payments' || seesPayments,
  );
  const [chosen, choose] = useUrlChoice('tab', names);
  if (loan.issuedAt === null) return <Holders loan={loan} label={t('investors')} />;

  const name = chosen ?? 'schedule';
  const Records = TABLES[name];
  const options = names.map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <Records
      loan={loan}
      label={t(`tab.${name}`)}
      filters={<ChoiceChips label={t('records')} options={options} value={name} onChange={choose} />}
    />
  );
}
