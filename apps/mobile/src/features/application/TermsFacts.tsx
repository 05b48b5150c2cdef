import { accountTail, type BankDetails, type TermsQuote } from '@lepta/domain';
import { commonStrings, Fact, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationStrings } from './strings';

/** The terms as the server quotes them, for the borrower to confirm. */
export function TermsFacts({ quote }: { quote: TermsQuote & { account: BankDetails } }): ReactNode {
  const t = useStrings(applicationStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <Ruled>
      <Fact label={t('amount')} value={format.money(quote.amount)} />
      <Fact
        label={t('termAndRate')}
        value={`${common('months', { count: quote.termMonths })} · ${format.percent(quote.rate)}`}
      />
      <Fact label={t('scheduleType')} value={common(`scheduleType.${quote.scheduleType}`)} />
      {!!quote.collateralNote && <Fact label={t('collateral')} value={quote.collateralNote} />}
      <Fact label={t('fee')} value={format.money(quote.fee)} />
      <Fact
        strong
        label={`${t('payout')} ••••\u00a0${accountTail(quote.account.account)}`}
        value={format.money(quote.payout)}
      />
    </Ruled>
  );
}
