import { commonStrings, Fact, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet } from '@/features/money';
import { loanDetailStrings } from './strings';
import type { InvestForm } from './useInvestForm';

export function InvestSheet({ form }: { form: InvestForm }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { money, percent } = useFormat();
  return (
    <MoneySheet
      action={form.action}
      title={t('invest.title')}
      quote={({ companyName, rate, termMonths, amount }) => (
        <Ruled>
          <Fact label={t('borrower')} value={companyName} />
          <Fact
            label={t('invest.terms')}
            value={`${percent(rate)} · ${common('months', { count: termMonths })}`}
          />
          <Fact strong label={t('amount')} value={money(amount)} />
        </Ruled>
      )}
      done={({ amount }, { funded }) => ({
        title: t('invest.done', { amount }),
        hint: t(funded ? 'invest.fundedHint' : 'invest.doneHint'),
      })}
      onDone={form.clear}
    />
  );
}
