import { loansByStatus, loansDueBetween, useCount, useSum, type ListSpec } from '@lepta/client';
import { addDays, DEFAULT_AFTER_DAYS, type LoanStatus } from '@lepta/domain';
import { Card, commonStrings, ListRow, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useToday } from '../../hooks';
import { overviewStrings } from './strings';

const AGES = [
  { from: 1, to: 30 },
  { from: 31, to: 60 },
  { from: 61, to: DEFAULT_AFTER_DAYS },
];

interface LoansRowProps {
  /** The loans counted, unless `list` narrows them, and the filter of the loan book that the row opens. */
  status: LoanStatus;
  title?: string;
  list?: ListSpec<'loans'>;
}

function LoansRow({ status, title, list = loansByStatus([status]) }: LoansRowProps): ReactNode {
  const t = useStrings(overviewStrings);
  const common = useStrings(commonStrings);
  const { money } = useFormat();
  const go = useGo();
  const count = useCount(list).data;
  const total = useSum(
    list,
    status === 'fundraising' || status === 'funded' ? 'raised' : 'principalOutstanding',
  ).data;
  return (
    <ListRow
      title={title ?? common(`loanStatus.${status}`)}
      caption={count === undefined ? '—' : t('loans', { count })}
      value={total === undefined ? '—' : money(total)}
      onPress={() => go(['LoanBook', { status }])}
    />
  );
}

export function LiveLoansCard(): ReactNode {
  const t = useStrings(overviewStrings);
  return (
    <Card gap={4} title={t('book')} subtitle={t('bookHint')}>
      <Ruled>
        <LoansRow status="fundraising" />
        <LoansRow status="funded" />
        <LoansRow status="active" />
      </Ruled>
    </Card>
  );
}

export function ArrearsCard(): ReactNode {
  const t = useStrings(overviewStrings);
  const today = useToday();
  return (
    <Card gap={4} title={t('arrears')} subtitle={t('arrearsHint')} testID="arrears-by-age">
      <Ruled>
        {AGES.map((age) => (
          <LoansRow
            key={age.from}
            status="overdue"
            title={t('age', age)}
            list={loansDueBetween(addDays(today, -age.to), addDays(today, -age.from))}
          />
        ))}
        <LoansRow status="default" />
      </Ruled>
    </Card>
  );
}
