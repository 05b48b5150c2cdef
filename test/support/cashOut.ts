import { MINUTE, rubles } from '@lepta/domain';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { arrangeLoan } from './loans';
import { arrangeIssuedLoan, noticesTo, positionIdOf } from './servicing';

/** A seller with a saved account, on 1 March. Sums are in rubles. */
export async function arrangeSeller(platform: Platform, sellerFeePercent = 0) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { sellerFeePercent } });
  const seller = await addInvestor(platform, staff);
  await saveAccount(platform, seller);
  const order = (sum, floorPercent = 95) => ({ amount: sum && rubles(sum), floorPercent });
  let cashOutId = '';
  async function tick() {
    platform.now += 2 * MINUTE;
    await platform.sweep('advanceCashOuts');
  }
  async function offers() {
    const mine = platform.store.collection('marketOffers').where('sellerId', '==', seller.id);
    const open = await platform.store.list(mine.where('status', '==', 'open'));
    return open.sort((a, b) => b.principalOutstanding - a.principalOutstanding);
  }
  return {
    ...{ staff, seller, order, tick, offers },
    deposit: (sum) => deposit(platform, staff, seller, rubles(sum)),
    async lend(sum, terms = {}) {
      const borrower = await addBorrower(platform, staff);
      const loan = await arrangeIssuedLoan(platform, staff, [[seller, rubles(sum)], rubles(50_000 - sum)], {
        borrower,
        termMonths: 10,
        scheduleType: 'equalPrincipal',
        ...terms,
      });
      return { borrower, loanId: loan.id, positionId: positionIdOf(loan, seller) };
    },
    async reserve(sum) {
      const borrower = await addBorrower(platform, staff);
      const { id: loanId } = await arrangeLoan(platform, staff, borrower, { amount: rubles(50_000) });
      await deposit(platform, staff, seller, rubles(sum));
      await platform.confirm(seller, 'invest', { loanId, amount: rubles(sum) });
      return loanId;
    },
    plan: (sum, floor?) => platform.call(seller, 'planCashOut', order(sum, floor)),
    async start(sum, floor?) {
      ({ cashOutId } = await platform.confirm(seller, 'startCashOut', order(sum, floor)));
      await platform.backend.finishJobs();
    },
    stop: (by = seller) => platform.call(by, 'stopCashOut', { cashOutId }),
    state: () => platform.store.need('cashOuts', cashOutId),
    wallet: () => platform.store.need('wallets', seller.id),
    /** Each open offer's principal and price. */
    market: async () => (await offers()).map((each) => [each.principalOutstanding / 100, each.pricePercent]),
    notices: async () =>
      (await noticesTo(platform, seller.id)).filter(({ kind }) => kind.startsWith('cash-out')),
    async addBuyer() {
      const buyer = await addInvestor(platform, staff);
      await deposit(platform, staff, buyer, rubles(30_000));
      return buyer;
    },
    /** Someone buys the largest offer, or a part of it. */
    async sell(part?) {
      const offerId = (await offers())[0].id;
      const buyer = await this.addBuyer();
      await platform.confirm(buyer, 'buyOffer', { offerId, ...(part && { principal: rubles(part) }) });
    },
  };
}
