import { commonStrings, DividedList, LabelValueRow, useUnmaskedFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PurchaseSheet } from '@/features/yearlyLimit/PurchaseSheet';
import { loanDetailStrings } from './strings';
import type { InvestForm } from './useInvestForm';

export function InvestSheet({ form }: { form: InvestForm }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { money, percent } = useUnmaskedFormat();
  return (
    <PurchaseSheet
      action={form.action}
      title={t('invest.title')}
      quote={({ companyName, rate, termMonths, amount }) => (
        <DividedList>
          <LabelValueRow label={t('borrower')} value={companyName} />
          <LabelValueRow
            label={t('invest.terms')}
            value={`${percent(rate)} · ${common('months', { count: termMonths })}`}
          />
          <LabelValueRow strong label={t('amount')} value={money(amount)} />
        </DividedList>
      )}
      done={({ amount }, { funded }) => ({
        title: t('invest.done', { amount }),
        hint: t(funded ? 'invest.fundedHint' : 'invest.doneHint'),
      })}
      onDone={form.clear}
    />
  );
}
