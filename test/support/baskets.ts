import { rubles, type Basket } from '@lepta/domain';
import { planBasket } from '../../dev/driver/baskets';
import { listPosition } from '../../dev/driver/market';
import { addInvestor } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { arrangeInvesting } from './investing';
import { arrangeIssuedLoan, positionIdOf } from './servicing';

/** An investor with 100,000 ₽, and a seller. */
export async function arrangeBaskets(platform: Platform) {
  const investing = await arrangeInvesting(platform);
  const investor = await investing.investorWith(100_000);
  const seller = await addInvestor(platform, investing.staff);
  return {
    ...investing,
    investor,
    seller,
    plan: (inRubles: number, options = {}) => planBasket(platform, investor, rubles(inRubles), options),
    async openOffer(inRubles: number, { price = 100, holder = seller, ...terms } = {}) {
      const loan = await arrangeIssuedLoan(platform, investing.staff, [[holder, rubles(inRubles)]], terms);
      return listPosition(platform, holder, positionIdOf(loan, holder), price);
    },
  };
}

/** What each leg cost or why it was skipped, by its offer or loan. */
export const endingsOf = ({ legs }: Basket) =>
  Object.fromEntries(
    legs.map(({ loanId, offer, outcome }) => [
      offer?.id ?? loanId,
      outcome.status === 'bought' ? outcome.cost : outcome.because,
    ]),
  );
