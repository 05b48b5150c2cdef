import { offerById, positionsInLoan, useList, useScheduleUnder } from '@lepta/client';
import {
  canBuyPart,
  checkPurchase,
  investmentForm,
  partRange,
  proposePurchase,
  quotePurchase,
  sum,
  type Day,
  type Kopecks,
  type LimitRefusal,
  type MarketOffer,
  type ProposedPurchase,
  type PurchaseQuote,
  type Schedule,
} from '@lepta/domain';
import { useFormat, useZodForm, type Format, type Loadable } from '@lepta/ui';
import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { usePurchaseAction, type PurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { useBuyer, useLinkedDocument, useMe } from '@/hooks';

/** The choice of how much to buy. */
export interface PartChoice {
  control: Control<{ amount: string }, unknown, { amount: Kopecks }>;
  range: { min: Kopecks; max: Kopecks };
  largest: ProposedPurchase;
  /** What is typed is neither the whole offer nor a part of it. */
  misfit: boolean;
  fillLargest(): void;
}

export interface Purchase {
  offer: MarketOffer;
  /** It has been sold or withdrawn. */
  gone: boolean;
  schedule: Loadable<Schedule>;
  /** Null if the offer is sold only whole, or the buyer can take none of it. */
  choice: PartChoice | null;
  quote: PurchaseQuote | null;
  /** The limit that this purchase would break. */
  refusal: LimitRefusal | null;
  /** Writes the quote's sums. Those of a proposed part follow the wallet, so they are hidden with it. */
  money: Format['money'];
  action: PurchaseAction<'buyOffer'>;
  submit(): Promise<void>;
}

/**
 * An offer from the list as it stands now, checked with the functions that the server decides by. Until the buyer
 * types an amount, it is the most that their limits allow.
 */
export function usePurchase(listed: MarketOffer, today: Day): Purchase {
  const live = useLinkedDocument(offerById(listed.id)).data;
  const offer = live ?? listed;
  const whole = offer.principalOutstanding;
  const buyer = useBuyer().data;
  const positions = useList(positionsInLoan(useMe().id, offer.loanId)).data ?? [];
  const held = sum(positions.map((each) => each.principalOutstanding));
  const reading = useScheduleUnder(offer);
  const schedule = reading.data;
  const range = schedule && partRange(offer, schedule);
  const largest = buyer && schedule && proposePurchase({ ...buyer, held }, offer, schedule, today);
  const canChoose = range && largest && largest.principal > 0;

  const action = usePurchaseAction('buyOffer');
  const { money, unmaskedMoney, typedMoney } = useFormat();
  const proposed = canChoose ? largest.principal : whole;
  const { control, formState, reset, ...form } = useZodForm(investmentForm, { amount: typedMoney(proposed) });
  const { isDirty, isSubmitted, touchedFields } = formState;
  const edited = isDirty && !!canChoose;
  useEffect(() => {
    if (!edited) reset({ amount: typedMoney(proposed) });
  }, [edited, proposed, reset, typedMoney]);

  const typed = investmentForm.safeParse(useWatch({ control })).data?.amount;
  const amount = edited ? typed : proposed;
  const part = amount === whole ? undefined : amount;
  const fits = amount && schedule && canBuyPart(offer, schedule, amount);
  const quote = fits ? quotePurchase(offer, schedule, offer.pricePercent, today, part) : null;
  const broken = buyer && quote && checkPurchase(buyer, { ...quote, cost: quote.total, held }, today);
  const refusal = (largest?.principal === 0 ? largest.boundBy : broken) ?? null;

  return {
    offer,
    gone: live === null,
    schedule: reading,
    choice: canChoose
      ? {
          control,
          range,
          largest,
          // Every amount is too small while its first digits are typed.
          misfit: !!amount && !fits && (amount > range.min || !!touchedFields.amount || isSubmitted),
          fillLargest() {
            action.reset();
            form.setValue('amount', typedMoney(largest.principal), {
              shouldDirty: true,
              shouldValidate: true,
            });
          },
        }
      : null,
    quote,
    refusal,
    money: part && !edited ? money : unmaskedMoney,
    action,
    submit: form.handleSubmit(() =>
      quote && !refusal
        ? action.start({ offerId: offer.id, ...(part && { principal: part }) })
        : form.setFocus('amount'),
    ),
  };
}
