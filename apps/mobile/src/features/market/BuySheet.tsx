import {
  earlyRepaymentLoss,
  installmentsToReceive,
  isInstallmentDue,
  Refused,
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
  StateMessage,
  Text,
  useFailureText,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { businessStrings } from '@/features/business/strings';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { BlockReminder } from '@/features/portfolio/BlockReminder';
import { BuyersMeans } from './BuyersMeans';
import { OfferLine } from './OfferCard';
import { marketStrings } from './strings';
import { usePurchase } from './usePurchase';

function PurchaseDetails({ offer, quote }: { offer: MarketOffer; quote: PurchaseQuote }): ReactNode {
  const t = useStrings(marketStrings);
  const { money, rate } = useUnmaskedFormat();
  const loss = earlyRepaymentLoss(quote);
  return (
    <>
      <OfferLine offer={offer} />
      <BlockReminder businessId={offer.businessId} />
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
export function BuySheet({ offer: listed, today, onClose }: BuySheetProps): ReactNode {
  const t = useStrings(marketStrings);
  const business = useStrings(businessStrings);
  const failureText = useFailureText();
  const { navigate } = useNavigation();
  const action = useMoneyAction('buyOffer');
  const { offer, gone, priced, refusal } = usePurchase(listed, today);
  const { id: offerId, loanId, businessId, companyName } = offer;
  const obstacle = isInstallmentDue(offer, today)
    ? ({ reason: 'installment-unpaid', companyName } as const)
    : refusal;
  const leaveFor = (open: () => void) => (): void => {
    onClose();
    open();
  };

  const standing = { ...action, error: obstacle ? new Refused(obstacle) : action.error };
  const deposit = obstacle?.reason === 'insufficient-balance' && (
    <MoneyButton action={standing} title={t('deposit')} onPress={leaveFor(() => navigate('Deposit'))} />
  );
  const buy = priced.data && (
    <MoneyButton
      action={standing}
      title={t('buyFor', { amount: priced.data.quote.total })}
      disabled={!!obstacle}
      onPress={() => action.start({ offerId })}
    />
  );
  return (
    <MoneySheet
      action={{ ...action, close: onClose }}
      title={t('confirm')}
      quote={(confirmed) => <PurchaseDetails offer={offer} quote={confirmed} />}
      done={({ total }) => ({ title: t('bought'), hint: t('boughtHint', { amount: total }) })}
      onDone={(bought) => navigate('PositionDetail', bought)}
    >
      {gone ? (
        <Sheet
          visible
          title={t('offer')}
          onClose={onClose}
          footer={<Button title={t('otherOffers')} onPress={onClose} />}
        >
          <StateMessage
            icon="tag-off-outline"
            title={failureText({ reason: 'offer-unavailable' })}
            hint={t('goneHint')}
          />
        </Sheet>
      ) : (
        <Sheet visible title={t('offer')} onClose={onClose} footer={deposit || buy}>
          <QueryContent query={priced}>
            {({ quote, schedule }) => (
              <>
                <PurchaseDetails offer={offer} quote={quote} />
                <BuyersMeans today={today} />
                <ReceiptsToCome offer={offer} schedule={schedule} />
              </>
            )}
          </QueryContent>
          <Text variant="caption" color="faint">
            {t('yieldNote')}
          </Text>
          <Button
            variant="outline"
            title={t('aboutLoan')}
            onPress={leaveFor(() => navigate('LoanDetail', { loanId }))}
          />
          <Button
            variant="outline"
            title={business('open')}
            onPress={leaveFor(() => navigate('Borrower', { businessId }))}
          />
        </Sheet>
      )}
    </MoneySheet>
  );
}
