import { standingOf } from '@lepta/domain';
import type { AuditChecks } from '../core/ledger/differences';

/** A seller's open offers and listed positions name each other, and agree on what is for sale. */
export const auditOffers: AuditChecks = {
  async investor(records, compare, id) {
    const [offers, positions] = await Promise.all([
      records.list('marketOffers', { sellerId: id, status: 'open' }),
      records.list('positions', { investorId: id }),
    ]);

    const stored: Record<string, unknown> = {};
    for (const offer of offers) {
      const { positionId, pricePercent, principalOutstanding } = offer;
      const group = 'active';
      stored[offer.id] = { positionId, pricePercent, principalOutstanding, ...standingOf(offer), group };
    }

    const rebuilt: Record<string, unknown> = {};
    for (const position of positions) {
      const { id: positionId, offer, principalOutstanding, group } = position;
      if (!offer) continue;
      const { pricePercent } = offer;
      rebuilt[offer.id] = { positionId, pricePercent, principalOutstanding, ...standingOf(position), group };
    }
    compare('offer', 'marketOffers', stored, rebuilt);
  },
};
