import { sum } from '@lepta/domain';
import { sumsByKey, type AuditChecks } from '../core/ledger/differences';

export const auditCashOuts: AuditChecks = {
  async investor(records, compare, id) {
    const [wallet, cashOuts] = await Promise.all([
      records.get('wallets', id),
      records.list('cashOuts', { userId: id }),
    ]);
    const running = cashOuts.filter(({ status }) => status === 'running').map((each) => each.id);
    compare('cashOut', `wallets/${id}.cashOutId`, wallet?.cashOutId ?? '', running.join());
    if (cashOuts.length === 0) return;

    const payouts = await records.list('payouts', { userId: id, origin: 'cash-out' });
    compare(
      'cashOut',
      'cashOuts.transfers',
      sumsByKey(
        cashOuts.flatMap(({ transfers }) => transfers.map((each) => [each.payoutId, each.amount] as const)),
      ),
      sumsByKey(payouts.map((payout) => [payout.id, payout.amount])),
    );

    for (const { id: cashOutId, amount, transfers, sold, floorPercent, feePercent } of cashOuts) {
      const atMost = (what: string, figure: number, most: number): void =>
        compare('cashOut', `cashOuts/${cashOutId}.${what}`, figure, Math.min(figure, most));
      atMost('transfers', sum(transfers.map((each) => each.amount)), amount ?? Infinity);
      // An offer that its owner has taken over no longer names the cash-out, so the offers may show less.
      const offers = await records.list('marketOffers', { cashOutId });
      atMost('sold.proceeds', sum(offers.map(({ proceeds }) => proceeds ?? 0)), sold.proceeds);
      for (const offer of offers) {
        atMost('floorPercent', floorPercent, offer.pricePercent);
        compare('cashOut', `marketOffers/${offer.id}.feePercent`, offer.feePercent, feePercent);
      }
    }
  },
};
