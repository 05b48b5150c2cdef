import { totalOf, type Installment } from '@lepta/domain';
import { DividedList, ListRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

/** A schedule that is not in force: one that is proposed, or an earlier one. */
export function InstallmentList({ installments }: { installments: readonly Installment[] }): ReactNode {
  const t = useStrings(myLoanStrings);
  const format = useFormat();
  return (
    <DividedList>
      {installments.map(({ dueDate, ...parts }) => (
        <ListRow
          key={dueDate}
          testID="planned-installment"
          title={format.day(dueDate)}
          caption={parts.principal > 0 ? t('parts', parts) : t('interestOnly')}
          value={format.money(totalOf(parts))}
        />
      ))}
    </DividedList>
  );
}
