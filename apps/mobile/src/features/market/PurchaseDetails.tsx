import {
  earlyRepaymentLoss,
  installmentsToReceive,
  sum,
  totalOf,
  typicalPart,
  type Kopecks,
  type MarketOffer,
  type PurchaseQuote,
  type Schedule,
} from '@lepta/domain';
import { Banner, DividedList, LabelValueRow, useStrings, useFormat, type Format } from '@lepta/ui';
import type { ReactNode } from 'react';
import { BlockReminder } from '@/features/portfolio/BlockReminder';
import { OfferLine } from './OfferCard';
import { marketStrings } from './strings';

interface PurchaseDetailsProps {
  offer: MarketOffer;
  /** Null while no amount is chosen. The rows stay, so that the sheet does not jump under the keyboard. */
  quote: PurchaseQuote | null;
  money: Format['money'];
  /** Stands between the borrower and the figures. */
  children?: ReactNode;
}

export function PurchaseDetails({ offer, quote, money, children }: PurchaseDetailsProps): ReactNode {
  const t = useStrings(marketStrings);
  const { rate } = useFormat();
  const figure = (name: 'price' | 'interest' | 'total' | 'principal'): string =>
    quote ? money(quote[name]) : '—';
  const loss = quote ? earlyRepaymentLoss(quote) : 0;
  return (
    <>
      <OfferLine offer={offer} />
      <BlockReminder businessId={offer.businessId} />
      {children}
      <DividedList>
        {!children && <LabelValueRow label={t('principal')} value={figure('principal')} />}
        <LabelValueRow
          label={t('priceAt', { share: (quote ?? offer).pricePercent })}
          value={figure('price')}
        />
        <LabelValueRow label={t('interest')} value={figure('interest')} />
        <LabelValueRow label={t('total')} value={figure('total')} strong testID="purchase-total" />
        <LabelValueRow
          label={t('yieldToMaturity')}
          value={rate(quote?.yieldToMaturity ?? null)}
          color={quote && quote.yieldToMaturity < 0 ? 'error' : 'primary'}
        />
      </DividedList>
      {loss > 0 && <Banner tone="warning" message={t('earlyLoss', { amount: money(loss) })} />}
    </>
  );
}

interface ReceiptsToComeProps {
  offer: MarketOffer;
  schedule: Schedule;
  principal: Kopecks;
  money: Format['money'];
}

export function ReceiptsToCome({ offer, schedule, principal, money }: ReceiptsToComeProps): ReactNode {
  const t = useStrings(marketStrings);
  const isWhole = principal === offer.principalOutstanding;
  const bought = isWhole ? offer : typicalPart(offer, schedule, principal);
  // A part's kopecks depend on where it is cut, which is known only at the purchase.
  const shown = (amount: Kopecks): string => (isWhole ? money(amount) : `≈\u00a0${money(amount)}`);
  const payments = installmentsToReceive(bought, schedule);
  const [next] = payments;
  return (
    <DividedList>
      {next && (
        <LabelValueRow label={t('nextPayment', { date: next.dueDate })} value={shown(totalOf(next))} />
      )}
      <LabelValueRow label={t('allPayments')} value={shown(sum(payments.map(totalOf)))} />
    </DividedList>
  );
}
