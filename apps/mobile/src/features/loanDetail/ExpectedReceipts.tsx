import { loanCost, totalOf, type LoanTerms } from '@lepta/domain';
import { DividedList, LabelValueRow, ListRow, Sheet, useUnmaskedFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { loanDetailStrings } from './strings';

/** What an investment would bring in all, and month by month in a sheet. */
export function ExpectedReceipts({ terms }: { terms: LoanTerms }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money, day } = useUnmaskedFormat();
  const [open, setOpen] = useState(false);
  const { schedule, total, interest } = loanCost(terms);
  return (
    <>
      <ListRow
        testID="expected-payments"
        title={t('payments.title')}
        caption={t('payments.summary', { total, interest })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('payments.title')}
        subtitle={t('payments.assumption')}
        onClose={() => setOpen(false)}
        footer={<LabelValueRow strong label={t('payments.total')} value={money(total)} />}
      >
        <DividedList>
          {schedule.map((installment) => (
            <ListRow
              key={installment.dueDate}
              title={day(installment.dueDate)}
              caption={
                installment.principal > 0 ? t('payments.interest', installment) : t('payments.interestOnly')
              }
              value={money(totalOf(installment))}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
