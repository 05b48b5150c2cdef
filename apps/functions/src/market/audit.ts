import { offeredClaim, standingOf, type Claim } from '@lepta/domain';
import type { AuditChecks } from '../core/ledger/differences';
import { scheduleKey } from '../portfolio/schedules';

const forSale = (claim: Claim): object => ({
  lo: claim.lo,
  hi: claim.hi,
  principalOutstanding: claim.principalOutstanding,
  ...standingOf(claim),
});

/** A seller's open offers and listed positions name each other, and agree on what is for sale. */
export const auditOffers: AuditChecks = {
  async investor(records, compare, id) {
    const [offers, positions] = await Promise.all([
      records.list('marketOffers', { sellerId: id, status: 'open' }),
      records.list('positions', { investorId: id }),
    ]);

    const stored: Record<string, unknown> = {};
    for (const offer of offers) {
      const { positionId, pricePercent } = offer;
      const group = 'active';
      stored[offer.id] = { positionId, pricePercent, ...forSale(offer), group };
    }

    const rebuilt: Record<string, unknown> = {};
    for (const position of positions) {
      const { id: positionId, offer, group } = position;
      if (!offer) continue;
      const { pricePercent } = offer;
      const schedule = offer.lo === undefined ? null : await records.get(...scheduleKey(position));
      const claim = schedule ? offeredClaim(position, schedule) : position;
      rebuilt[offer.id] = { positionId, pricePercent, ...forSale(claim), group };
    }
    compare('offer', 'marketOffers', stored, rebuilt);
  },
};
