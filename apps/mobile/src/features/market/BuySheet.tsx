import { isInstallmentDue, Refused, type Day, type MarketOffer } from '@lepta/domain';
import {
  Button,
  DividedList,
  ListRow,
  QueryContent,
  Sheet,
  StateMessage,
  Text,
  useFailureText,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { businessStrings } from '@/features/business/strings';
import { MoneyButton } from '@/features/money';
import { PurchaseSheet } from '@/features/yearlyLimit/PurchaseSheet';
import { BuyersMeans } from './BuyersMeans';
import { PartField } from './PartField';
import { PurchaseDetails, ReceiptsToCome } from './PurchaseDetails';
import { marketStrings } from './strings';
import { usePurchase } from './usePurchase';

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
  const { unmaskedMoney } = useFormat();
  const { navigate } = useNavigation();
  const purchase = usePurchase(listed, today);
  const { offer, gone, choice, quote, refusal, money, action } = purchase;
  const { loanId, businessId, companyName } = offer;
  const paused = isInstallmentDue(offer, today);
  const obstacle = paused ? ({ reason: 'installment-unpaid', companyName } as const) : !choice && refusal;
  const leaveFor = (open: () => void) => (): void => {
    onClose();
    open();
  };

  const standing = { ...action, error: obstacle ? new Refused(obstacle) : action.error };
  const deposit = !paused && refusal?.reason === 'insufficient-balance' && (
    <MoneyButton action={standing} title={t('deposit')} onPress={leaveFor(() => navigate('Deposit'))} />
  );
  const buy = purchase.schedule.data && (
    <MoneyButton
      action={standing}
      title={quote ? t('buyFor', { amount: money(quote.total) }) : t('buy')}
      disabled={!!obstacle}
      onPress={purchase.submit}
    />
  );
  return (
    <PurchaseSheet
      action={{ ...action, close: onClose }}
      title={t('confirm')}
      quote={(confirmed) => <PurchaseDetails offer={offer} quote={confirmed} money={unmaskedMoney} />}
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
          <QueryContent query={purchase.schedule}>
            {(schedule) => (
              <>
                <PurchaseDetails offer={offer} quote={quote} money={money}>
                  {choice && <PartField {...purchase} choice={choice} />}
                </PurchaseDetails>
                <BuyersMeans today={today} />
                {quote && (
                  <ReceiptsToCome
                    offer={offer}
                    schedule={schedule}
                    principal={quote.principal}
                    money={money}
                  />
                )}
              </>
            )}
          </QueryContent>
          <Text variant="caption" color="faint">
            {t('yieldNote')}
          </Text>
          <DividedList>
            <ListRow title={t('aboutLoan')} onPress={leaveFor(() => navigate('LoanDetail', { loanId }))} />
            <ListRow
              title={business('open')}
              onPress={leaveFor(() => navigate('Borrower', { businessId }))}
            />
          </DividedList>
        </Sheet>
      )}
    </PurchaseSheet>
  );
}
