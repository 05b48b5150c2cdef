import { allInRate, type BankDetails, type TermsQuote } from '@lepta/domain';
import { commonStrings, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { BankAccountDetails } from '@/features/wallet/BankAccountDetails';
import { applicationStrings } from './strings';

/** The terms as the server quotes them, for the borrower to confirm. */
export function TermsDetails({ quote }: { quote: TermsQuote & { account: BankDetails } }): ReactNode {
  const t = useStrings(applicationStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <DividedList>
      <LabelValueRow label={t('amount')} value={format.money(quote.amount)} />
      <LabelValueRow
        label={t('termAndRate')}
        value={`${common('months', { count: quote.termMonths })} · ${format.percent(quote.rate)}`}
      />
      <LabelValueRow label={t('scheduleType')} value={common(`scheduleType.${quote.scheduleType}`)} />
      {!!quote.collateralNote && <LabelValueRow label={t('collateral')} value={quote.collateralNote} />}
      <LabelValueRow label={t('fee')} value={format.money(quote.fee)} />
      <LabelValueRow label={t('allIn')} value={format.percent(allInRate(quote))} />
      <LabelValueRow label={t('lateCharge')} value={t('perDay', { rate: quote.lateChargeRate })} />
      <LabelValueRow strong label={t('payout')} value={format.money(quote.payout)} />
      <BankAccountDetails details={quote.account} />
    </DividedList>
  );
}
