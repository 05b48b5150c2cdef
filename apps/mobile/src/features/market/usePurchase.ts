import { offerById, positionsInLoan, useList, useScheduleUnder } from '@lepta/client';
import {
  checkPurchase,
  quotePurchase,
  sum,
  type Day,
  type LimitRefusal,
  type MarketOffer,
  type PurchaseQuote,
  type Schedule,
} from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useBuyer, useLinkedDocument, useMe } from '@/hooks';

interface Purchase {
  offer: MarketOffer;
  /** It has been sold or withdrawn. */
  gone: boolean;
  priced: Loadable<{ schedule: Schedule; quote: PurchaseQuote }>;
  /** The limit that buying it would break. */
  refusal: LimitRefusal | null;
}

/** An offer from the list as it stands now, checked with the function that the server decides by. */
export function usePurchase(listed: MarketOffer, today: Day): Purchase {
  const live = useLinkedDocument(offerById(listed.id)).data;
  const offer = live ?? listed;
  const buyer = useBuyer().data;
  const positions = useList(positionsInLoan(useMe().id, offer.loanId)).data ?? [];
  const held = sum(positions.map((each) => each.principalOutstanding));
  const { data: schedule, ...reading } = useScheduleUnder(offer);
  const data = schedule && { schedule, quote: quotePurchase(offer, schedule, offer.pricePercent, today) };
  const purchase = data && { cost: data.quote.total, principal: data.quote.principal, held };
  return {
    offer,
    gone: live === null,
    priced: { ...reading, data },
    refusal: buyer && purchase ? checkPurchase(buyer, purchase, today) : null,
  };
}
