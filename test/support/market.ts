import { rubles } from '@lepta/domain';
import { listPosition } from '../../dev/driver/market';
import { deposit } from '../../dev/driver/money';
import {
  addBorrower,
  addInvestor,
  addStaff,
  setUpOperator,
  type ClientOptions,
} from '../../dev/driver/people';
import { Platform, type Actor } from '../../dev/driver/platform';
import { refusalOf } from './platform';
import { arrangeIssuedLoan, positionIdOf } from './servicing';

export const FUNDS = rubles(30_000);

/** The seller has listed 10,000 ₽ of a 24% loan, issued on 1 March. */
export async function listed(platform: Platform, pricePercent = 95, sellerFeePercent = 0) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { sellerFeePercent } });
  const [seller, borrower] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const lend = (amount: number) =>
    arrangeIssuedLoan(platform, staff, [[seller, amount], 4 * amount], {
      borrower,
      termMonths: 10,
      scheduleType: 'equalPrincipal',
    });
  const loan = await lend(rubles(10_000));
  const positionId = positionIdOf(loan, seller);
  const offerId = await listPosition(platform, seller, positionId, pricePercent);
  return {
    ...{ staff, seller, borrower, loanId: loan.id, positionId, offerId, lend },
    offer: () => platform.store.need('marketOffers', offerId),
    refusal: async (buyer: Actor) =>
      (await refusalOf(platform.begin(buyer, 'buyOffer', { offerId })))?.reason,
    async addBuyer(funds = FUNDS, options: ClientOptions = {}) {
      const buyer = await addInvestor(platform, staff, options);
      await deposit(platform, staff, buyer, funds);
      return buyer;
    },
  };
}
