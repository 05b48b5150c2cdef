import { loansByStatus, useCalendar, useCount, useSum, type ListSpec } from '@lepta/client';
import type { LoanStatus } from '@lepta/domain';
import { Card, commonStrings, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useToday } from '../../hooks';
import { ARREARS_AGES, loansLateBy } from '../loans/arrearsAges';
import { overviewStrings } from './strings';

interface LoansRowProps {
  title: string;
  list: ListSpec<'loans'>;
  /** Shows the same loans in the loan book. */
  filter: string;
}

function LoansRow({ title, list, filter }: LoansRowProps): ReactNode {
  const t = useStrings(overviewStrings);
  const { money } = useFormat();
  const go = useGo();
  const count = useCount(list).data;
  const total = useSum(
    list,
    filter === 'fundraising' || filter === 'funded' ? 'raised' : 'principalOutstanding',
  ).data;
  return (
    <ListRow
      title={title}
      caption={count === undefined ? '—' : t('loans', { count })}
      value={total === undefined ? '—' : money(total)}
      onPress={() => go(['LoanBook', { status: filter }])}
    />
  );
}

function StatusRow({ status }: { status: LoanStatus }): ReactNode {
  const common = useStrings(commonStrings);
  return <LoansRow title={common(`loanStatus.${status}`)} list={loansByStatus([status])} filter={status} />;
}

export function LiveLoansCard(): ReactNode {
  const t = useStrings(overviewStrings);
  return (
    <Card gap={4} title={t('book')} subtitle={t('bookHint')}>
      <DividedList>
        <StatusRow status="fundraising" />
        <StatusRow status="funded" />
        <StatusRow status="active" />
      </DividedList>
    </Card>
  );
}

export function ArrearsCard(): ReactNode {
  const t = useStrings(overviewStrings);
  const today = useToday();
  const calendar = useCalendar();
  return (
    <Card gap={4} title={t('arrears')} subtitle={t('arrearsHint')}>
      <DividedList>
        {ARREARS_AGES.map((age) => (
          <LoansRow
            key={age.from}
            filter={age.filter}
            title={t('age', age)}
            list={loansLateBy(age, today, calendar)}
          />
        ))}
        <StatusRow status="default" />
      </DividedList>
    </Card>
  );
}
