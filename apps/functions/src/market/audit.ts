import { standingOf } from '@lepta/domain';
import type { AuditCheck } from '../core/ledger/differences';

/** Open offers and listed positions name each other, and agree on what is for sale. */
export const auditOffers: AuditCheck = async (store, compare) => {
  const stored: Record<string, unknown> = {};
  for await (const offer of store.readThrough(
    store.collection('marketOffers').where('status', '==', 'open'),
  )) {
    const { positionId, sellerId, pricePercent, principalOutstanding } = offer;
    stored[offer.id] = {
      positionId,
      sellerId,
      pricePercent,
      principalOutstanding,
      ...standingOf(offer),
      group: 'active',
    };
  }

  const rebuilt: Record<string, unknown> = {};
  for await (const position of store.readThrough(store.collection('positions'))) {
    const { id: positionId, investorId: sellerId, offer, principalOutstanding, group } = position;
    if (!offer) continue;
    const { pricePercent } = offer;
    rebuilt[offer.id] = {
      positionId,
      sellerId,
      pricePercent,
      principalOutstanding,
      ...standingOf(position),
      group,
    };
  }
  compare('marketOffers', stored, rebuilt);
};
