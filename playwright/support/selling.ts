import { rubles } from '@lepta/domain';
import { listPosition } from '../../dev/driver/market';
import { addBorrower, addInvestor } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';
import { arrangeInvesting } from '../../test/support/investing';
import { arrangeIssuedLoan, positionIdOf } from '../../test/support/servicing';

/** A seller who has listed 10,000 ₽ at 95%. Sums are in rubles. */
export async function arrangeSelling(platform: Platform) {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [seller, company] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const lend = async (amount: number, borrower: Actor = company) =>
    positionIdOf(await arrangeIssuedLoan(platform, staff, [[seller, rubles(amount)]], { borrower }), seller);
  const list = (positionId: string, price: number) => listPosition(platform, seller, positionId, price);
  return { staff, seller, investorWith, lend, list, offerId: await list(await lend(10_000), 95) };
}
