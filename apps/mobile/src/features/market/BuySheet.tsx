import { useScheduleUnder } from '@lepta/client';
import {
  earlyRepaymentLoss,
  installmentsToReceive,
  isInstallmentDue,
  quotePurchase,
  sum,
  totalOf,
  type Day,
  type MarketOffer,
  type PurchaseQuote,
  type Schedule,
} from '@lepta/domain';
import {
  Banner,
  Button,
  DividedList,
  LabelValueRow,
  QueryContent,
  Sheet,
  Text,
  useFailureText,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { OfferLine } from './OfferCard';
import { marketStrings } from './strings';

function PurchaseDetails({ offer, quote }: { offer: MarketOffer; quote: PurchaseQuote }): ReactNode {
  const t = useStrings(marketStrings);
  const { money, rate } = useUnmaskedFormat();
  const loss = earlyRepaymentLoss(quote);
  return (
    <>
      <OfferLine offer={offer} />
      <DividedList>
        <LabelValueRow label={t('priceAt', { share: quote.pricePercent })} value={money(quote.price)} />
        <LabelValueRow label={t('interest')} value={money(quote.interest)} />
        <LabelValueRow label={t('total')} value={money(quote.total)} strong testID="purchase-total" />
        <LabelValueRow label={t('principal')} value={money(quote.principal)} />
        <LabelValueRow
          label={t('yieldToMaturity')}
          value={rate(quote.yieldToMaturity)}
          color={quote.yieldToMaturity < 0 ? 'error' : 'primary'}
        />
      </DividedList>
      {loss > 0 && <Banner tone="warning" message={t('earlyLoss', { amount: loss })} />}
    </>
  );
}

function ReceiptsToCome({ offer, schedule }: { offer: MarketOffer; schedule: Schedule }): ReactNode {
  const t = useStrings(marketStrings);
  const { money } = useUnmaskedFormat();
  const payments = installmentsToReceive(offer, schedule);
  const [next] = payments;
  return (
    <DividedList>
      {next && (
        <LabelValueRow label={t('nextPayment', { date: next.dueDate })} value={money(totalOf(next))} />
      )}
      <LabelValueRow label={t('allPayments')} value={money(sum(payments.map(totalOf)))} />
    </DividedList>
  );
}

interface BuySheetProps {
  offer: MarketOffer;
  today: Day;
  onClose: () => void;
}

/** An offer in full, which gives way to its confirmation. */
export function BuySheet({ offer, today, onClose }: BuySheetProps): ReactNode {
  const t = useStrings(marketStrings);
  const failureText = useFailureText();
  const navigation = useNavigation();
  const action = useMoneyAction('buyOffer');
  const { id: offerId, loanId, companyName } = offer;
  const { data: schedule, ...reading } = useScheduleUnder(offer);
  const priced = schedule && { schedule, quote: quotePurchase(offer, schedule, offer.pricePercent, today) };
  const paused = isInstallmentDue(offer, today);
  const buy = priced && (
    <MoneyButton
      action={action}
      title={t('buyFor', { amount: priced.quote.total })}
      disabled={paused}
      onPress={() => action.start({ offerId })}
    />
  );
  return (
    <MoneySheet
      action={{ ...action, close: onClose }}
      title={t('confirm')}
      quote={(confirmed) => <PurchaseDetails offer={offer} quote={confirmed} />}
      done={({ total }) => ({ title: t('bought'), hint: t('boughtHint', { amount: total }) })}
      onDone={(bought) => navigation.navigate('PositionDetail', bought)}
    >
      <Sheet visible title={t('offer')} onClose={onClose} footer={buy}>
        {paused && <Banner message={failureText({ reason: 'installment-unpaid', companyName })} />}
        <QueryContent query={{ ...reading, data: priced }}>
          {(found) => (
            <>
              <PurchaseDetails offer={offer} quote={found.quote} />
              <ReceiptsToCome offer={offer} schedule={found.schedule} />
            </>
          )}
        </QueryContent>
        <Text variant="caption" color="faint">
          {t('yieldNote')}
        </Text>
        <Button
          variant="outline"
          title={t('aboutLoan')}
          onPress={() => {
            onClose();
            navigation.navigate('LoanDetail', { loanId });
          }}
        />
      </Sheet>
    </MoneySheet>
  );
}
