import { boughtLegs, costOfLegs, heldOf, sum, type Basket, type Kopecks } from '@lepta/domain';
import type { AuditChecks } from '../core/ledger/differences';

/** The receipts must account for every kopeck that was ever held. */
export const auditBaskets: AuditChecks = {
  async investor(records, compare, id) {
    const [wallet, baskets, takenIn, paidOut] = await Promise.all([
      records.get('wallets', id),
      records.list('baskets', { investorId: id }),
      records.total('transactions', { to: heldOf(id) }),
      records.total('transactions', { from: heldOf(id) }),
    ]);
    const totalOf = (part: (basket: Basket) => Kopecks): Kopecks => sum(baskets.map(part));
    const ceilings = totalOf(({ total }) => total);
    const settled = totalOf(({ spent, returned }) => spent + returned);
    compare('held', `${heldOf(id)} taken in`, takenIn, ceilings);
    compare('held', `${heldOf(id)} paid out`, paidOut, settled);
    const filling = baskets.filter(({ status }) => status === 'filling').map((basket) => basket.id);
    compare('held', `wallets/${id}.basketId`, wallet?.basketId ?? '', filling.join());

    for (const basket of baskets) {
      const { status, total, spent, returned } = basket;
      compare('held', `baskets/${basket.id}.spent`, spent, costOfLegs(boughtLegs(basket)));
      compare('held', `baskets/${basket.id}.returned`, returned, status === 'done' ? total - spent : 0);
    }
  },
};
