import {
  duesOf,
  outlookOf,
  stateOn,
  totalOf,
  type Kopecks,
  type LoanRecords,
  type LoanState,
  type Revision,
} from '@lepta/domain';
import { Banner, Card, commonStrings, DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ChangesTable, listed } from '../../components';
import { loanFieldStrings } from '../loans/strings';
import { previewStrings } from './strings';

interface RevisionProps {
  /** The loan before the revision. */
  records: LoanRecords;
  revision: Revision;
}

function BorrowerChanges({ records, revision }: RevisionProps): ReactNode {
  const t = useStrings(previewStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const { money, number, numericDay } = useFormat();

  function figuresOf(state: LoanState) {
    const { arrears, next } = duesOf(state, records.calendar);
    return {
      status: common(`loanStatus.${state.status}`),
      outstanding: money(state.principalOutstanding),
      arrears: money(arrears),
      lateCharge: money(state.lateCharge),
      waiting: money(state.waiting),
      payBy: state.payBy ? numericDay(state.payBy) : '—',
      nextPayment: next ? money(next.toPay) : '—',
      installmentsLeft: number(outlookOf(state).monthsLeft),
      payoff: money(state.payoff),
    };
  }

  const before = figuresOf(stateOn(records, revision.state.today));
  const after = figuresOf(revision.state);
  const changes = (Object.keys(after) as (keyof typeof after)[])
    .filter((name) => name === 'status' || name === 'payoff' || before[name] !== after[name])
    .map((name) => ({ label: field(name), before: before[name], after: after[name] }));
  return <ChangesTable label={t('forBorrower')} changes={changes} />;
}

function MoneyMoved({ revision: { toHolders, toBorrower, fromOperator } }: RevisionProps): ReactNode {
  const t = useStrings(previewStrings);
  const { money } = useFormat();
  const parts = (['principal', 'interest', 'charge'] as const).map(
    (part) => toHolders[part] > 0 && t(`part.${part}`, { amount: toHolders[part] }),
  );
  const row = (name: 'toBorrower' | 'recovers', amount: Kopecks): ReactNode =>
    amount > 0 && <ListRow title={t(name)} caption={t(`${name}Hint`)} value={money(amount)} />;
  return (
    <>
      <Card rows>
        <DividedList>
          <ListRow
            title={t('toHolders')}
            caption={listed(...parts) || t('nothingToHolders')}
            value={money(totalOf(toHolders))}
          />
          {row('toBorrower', toBorrower)}
          {row('recovers', -fromOperator)}
        </DividedList>
      </Card>
      {fromOperator > 0 && (
        <Banner tone="warning" title={t('covers', { amount: fromOperator })} message={t('coversHint')} />
      )}
    </>
  );
}

/** What a revision does to the borrower, the holders and the operator. */
export function RevisionFigures(props: RevisionProps): ReactNode {
  return (
    <>
      <BorrowerChanges {...props} />
      <MoneyMoved {...props} />
    </>
  );
}
